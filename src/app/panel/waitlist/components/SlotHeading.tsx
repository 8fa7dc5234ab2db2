import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSlotDetails } from "@/app/panel/halls/useSlotDetails";
import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Column, Row } from "@/components/layout";
import { SLOT_TONES } from "@/components/slotAppearance";
import { SESSION_ICONS } from "@/constants/icons";
import { useFormatters } from "@/contexts/useFormatters";
import type { Waitlist } from "@/lib/waitlist/entries";

export function SlotHeading({ waitlist: { slot, slotState } }: { waitlist: Waitlist }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const details = useSlotDetails(slot);
  return (
    <Row>
      <IconAvatar icon={SESSION_ICONS[slot.session]} size={44} />
      <Column gap={0} isFlexible>
        <AppText variant="subheading">{formatDate(slot.date, "weekdayDayMonth")}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </AppText>
      </Column>
      <Badge
        tone={SLOT_TONES[slotState.status]}
        label={t(`common.slotStatus.${slotState.status}`)}
      />
    </Row>
  );
}
