import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Column, Row } from "@/components/layout";
import { SESSION_ICONS } from "@/constants/icons";
import { sizes, spacing, type Tone } from "@/constants/theme";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Slot } from "@/lib/availability/slots";
import { joinDetails } from "@/lib/text";

interface SlotSummaryProps {
  caption: string;
  slot: Slot;
  tone?: Tone;
}

export function SlotSummary({ caption, slot, tone }: SlotSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const hall = useTable("halls").get(slot.hallId);
  return (
    <Row accessible gap={spacing.gutter}>
      <IconAvatar icon={SESSION_ICONS[slot.session]} size={sizes.touchTarget} tone={tone} />
      <Column gap={0} isFlexible>
        <AppText variant="label" color="secondaryText" numberOfLines={2}>
          {caption}
        </AppText>
        <AppText variant="subheading">{formatDate(slot.date, "weekdayDate")}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails([t(`common.session.${slot.session}`), hall?.name])}
        </AppText>
      </Column>
    </Row>
  );
}
