import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SectionTitle } from "@/components/SectionTitle";
import { SessionMarkers } from "@/components/SessionMarkers";
import { Touchable } from "@/components/Touchable";
import { Column, Row } from "@/components/layout";
import { sizes, spacing } from "@/constants/theme";
import { useNow } from "@/contexts/clock";
import { useTable, useTables } from "@/contexts/store";
import type { Hall } from "@/lib/api/types";
import { summarizeSessions } from "@/lib/availability/sessionSummary";
import { listActiveHalls } from "@/lib/halls";

import { describeSessions } from "../dayLabels";

interface OtherHallsProps {
  date: string;
  /** The hall to leave out. */
  hallId: string;
  onHallPress: (hallId: string) => void;
}

export function OtherHalls({ date, hallId, onHallPress }: OtherHallsProps): ReactNode {
  const { t } = useTranslation();
  const otherHalls = listActiveHalls(useTable("halls")).filter(({ id }) => id !== hallId);
  if (otherHalls.length === 0) return null;
  return (
    <Column gap={2} style={styles.section}>
      <SectionTitle title={t("calendar.day.otherHalls")} />
      {otherHalls.map((hall) => (
        <HallRow key={hall.id} hall={hall} date={date} onPress={() => onHallPress(hall.id)} />
      ))}
    </Column>
  );
}

interface HallRowProps {
  hall: Hall;
  date: string;
  onPress: () => void;
}

function HallRow({ hall, date, onPress }: HallRowProps): ReactNode {
  const { t } = useTranslation();
  const summaries = summarizeSessions(useTables(), [hall], date, useNow());
  return (
    <Touchable aria-label={`${hall.name}, ${describeSessions(summaries)}`} onPress={onPress}>
      <Row gap={spacing.small} style={styles.row}>
        <Row gap={spacing.small} align="baseline" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {hall.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" style={styles.capacity}>
            {t("calendar.day.capacity", { capacity: hall.capacity })}
          </AppText>
        </Row>
        <SessionMarkers summaries={summaries} />
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.tiny },
  row: { minHeight: sizes.touchTarget },
  name: { flexShrink: 1 },
  capacity: { flexShrink: 0 },
});
