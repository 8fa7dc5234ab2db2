import type { ReactNode } from "react";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Touchable } from "@/components/Touchable";
import type { ColorName } from "@/constants/theme";
import type { SlotStatus } from "@/lib/availability/slots";
import type { Waitlist } from "@/lib/waitlist/entries";

import { SlotHeading } from "./SlotHeading";
import { WaitlistEntryRow } from "./WaitlistEntryRow";

const STRIPE_COLORS: Record<SlotStatus, ColorName> = {
  free: "action",
  option: "optionMarker",
  booked: "bookedMarker",
  closed: "closedMarker",
  notOffered: "onFreeMarker",
};

export function WaitlistCard({ waitlist }: { waitlist: Waitlist }): ReactNode {
  const navigation = usePanelNavigation();
  const { slot, slotState, entries } = waitlist;
  return (
    <Card stripeColor={STRIPE_COLORS[slotState.status]}>
      <Touchable
        onPress={() => navigation.navigate("Day", { date: slot.date, hallId: slot.hallId })}
      >
        <SlotHeading waitlist={waitlist} />
      </Touchable>
      <Divider />
      {entries.map((entry) => (
        <WaitlistEntryRow key={entry.id} entry={entry} isSlotFree={slotState.status === "free"} />
      ))}
    </Card>
  );
}
