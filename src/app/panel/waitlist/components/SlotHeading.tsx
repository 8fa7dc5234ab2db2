import type { ReactNode } from "react";

import { useSlotDetails } from "@/app/panel/halls/useSlotDetails";
import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { SlotStatusBadge } from "@/components/SlotStatusBadge";
import { Column, Row } from "@/components/layout";
import { SESSION_ICONS } from "@/constants/icons";
import { sizes } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { Waitlist } from "@/lib/waitlist/entries";

export function SlotHeading({ waitlist: { slot, slotState } }: { waitlist: Waitlist }): ReactNode {
  const { formatDate } = useFormatters();
  const details = useSlotDetails(slot);
  return (
    <Row>
      <IconAvatar icon={SESSION_ICONS[slot.session]} size={sizes.touchTarget} />
      <Column gap={0} isFlexible>
        <AppText variant="subheading">{formatDate(slot.date, "weekdayDayMonth")}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </AppText>
      </Column>
      <SlotStatusBadge status={slotState.status} />
    </Row>
  );
}
