import type { ReactNode } from "react";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Touchable } from "@/components/Touchable";
import { MARKER_COLORS } from "@/components/slotAppearance";
import type { Waitlist } from "@/lib/waitlist/entries";

import { SlotHeading } from "./SlotHeading";
import { WaitlistEntryRow } from "./WaitlistEntryRow";

export function WaitlistCard({ waitlist }: { waitlist: Waitlist }): ReactNode {
  const navigation = usePanelNavigation();
  const { slot, slotState, entries } = waitlist;
  const isSlotFree = slotState.status === "free";
  return (
    <Card stripeColor={isSlotFree ? "action" : MARKER_COLORS[slotState.status].background}>
      <Touchable
        onPress={() => navigation.navigate("Day", { date: slot.date, hallId: slot.hallId })}
      >
        <SlotHeading waitlist={waitlist} />
      </Touchable>
      <Divider />
      {entries.map((entry) => (
        <WaitlistEntryRow key={entry.id} entry={entry} isSlotFree={isSlotFree} />
      ))}
    </Card>
  );
}
