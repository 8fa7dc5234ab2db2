import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { SectionTitle } from "@/components/SectionTitle";
import { Column, Row } from "@/components/layout";
import { sizes } from "@/constants/theme";
import { textStyles } from "@/constants/typography";
import { useToday } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import { formatFreeSlotLines } from "@/lib/availability/freeSlotLines";
import type { Availability } from "@/lib/availability/search";

const PREVIEW_LINE_COUNT = 5;

export function SharePreview({ availability }: { availability: Availability }): ReactNode {
  const { t } = useTranslation();
  const count = availability.freeSlots.length;
  return (
    <Card isMuted>
      <Row justify="space-between">
        <SectionTitle title={t("availability.share.preview")} />
        <Badge label={t("availability.freeSessionCount", { count })} tone="action" />
      </Row>
      {count > 0 ? (
        <PreviewLines availability={availability} />
      ) : (
        <Column align="center" justify="center" style={styles.body}>
          <IconAvatar icon={CalendarX} size={sizes.touchTarget} />
          <AppText color="secondaryText" align="center">
            {t("availability.noResultsMessage")}
          </AppText>
        </Column>
      )}
    </Card>
  );
}

function PreviewLines({
  availability: { freeSlots, halls },
}: {
  availability: Availability;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const previewSlots = freeSlots.slice(0, PREVIEW_LINE_COUNT);
  const lines = formatFreeSlotLines({ freeSlots: previewSlots, halls }, useToday(), language);
  const hiddenCount = freeSlots.length - previewSlots.length;
  return (
    <Column gap={0} style={styles.body}>
      {lines.map((line, index) => (
        <AppText key={index} numberOfLines={1}>
          {line}
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <AppText color="secondaryText">
          {t("availability.share.moreLines", { count: hiddenCount })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the sheet's controls in place while the result changes.
  body: { minHeight: (PREVIEW_LINE_COUNT + 1) * textStyles.body.lineHeight },
});
