import Minus from "lucide-react-native/icons/minus";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout";
import { type ColorName, spacing } from "@/constants/theme";
import { useColors } from "@/contexts/theme";

import type { CalendarDay, DayBadgeKind } from "../useMonthDays";

import { DayBadge } from "./DayBadge";

interface LegendProps {
  days: readonly CalendarDay[];
  hasCounts: boolean;
}

/** Always explains the common markers, and the rare ones only if `days` has them. */
export function Legend({ days, hasCounts }: LegendProps): ReactNode {
  const { t } = useTranslation();
  const statuses = new Set(days.flatMap((day) => day.summaries.map(({ status }) => status)));
  const badges = new Set<DayBadgeKind>(["expiring", ...days.flatMap((day) => day.badges)]);

  return (
    <View aria-hidden style={styles.legend}>
      <ColorEntry
        color="freeMarker"
        label={t(hasCounts ? "calendar.legend.freeHalls" : "common.slotStatus.free")}
      />
      {hasCounts && <ColorEntry color="bookedTint" label={t("calendar.legend.partlyTaken")} />}
      <ColorEntry color="optionMarker" label={t("common.slotStatus.option")} />
      <ColorEntry color="bookedMarker" label={t("common.slotStatus.booked")} />
      {statuses.has("closed") && (
        <ColorEntry color="closedMarker" label={t("common.slotStatus.closed")} />
      )}
      {statuses.has("notOffered") && (
        <Entry label={t("common.slotStatus.notOffered")}>
          <Icon icon={Minus} size={12} color="secondaryText" />
        </Entry>
      )}
      {[...badges].map((kind) => (
        <Entry key={kind} label={t(`calendar.legend.${kind}`)}>
          <DayBadge kind={kind} />
        </Entry>
      ))}
    </View>
  );
}

function Entry({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Row gap={5}>
      {children}
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
    </Row>
  );
}

function ColorEntry({ color, label }: { color: ColorName; label: string }): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <Entry label={label}>
      <View style={[styles.swatch, { backgroundColor }]} />
    </Entry>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.gap,
    rowGap: spacing.tiny,
    marginTop: 2,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
