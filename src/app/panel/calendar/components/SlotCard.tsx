import type { ReactNode } from "react";

import { usePanelNavigation } from "@/app/navigation/routes";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { SlotWaitlist } from "@/app/panel/waitlist/components/SlotWaitlist";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { SlotStatusBadge } from "@/components/SlotStatusBadge";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { HallClosure } from "@/lib/api/types";
import { getSlotState, type Slot } from "@/lib/availability/slots";
import { formatClosurePeriod } from "@/lib/closures/closures";

import { FreeSlotActions } from "./FreeSlotActions";
import { SessionHeader } from "./SessionHeader";
import { SlotBooking } from "./SlotBooking";

export function SlotCard({ slot }: { slot: Slot }): ReactNode {
  const state = getSlotState(useTables(), slot, useNow());
  return (
    <Card isMuted>
      <SessionHeader session={slot.session}>
        {"booking" in state && <SyncBadge recordId={state.booking.id} />}
        <SlotStatusBadge status={state.status} />
      </SessionHeader>
      {"booking" in state && <SlotBooking booking={state.booking} />}
      {state.status === "closed" && <ClosureRow closure={state.closure} />}
      {state.status === "free" && <FreeSlotActions slot={slot} />}
      <SlotWaitlist slot={slot} isInSheet />
    </Card>
  );
}

function ClosureRow({ closure }: { closure: HallClosure }): ReactNode {
  const { language } = useFormatters();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  return (
    <ListRow
      title={closure.reason}
      subtitle={formatClosurePeriod(closure, language)}
      onPress={canManageBusiness ? () => navigation.replace("Closures") : undefined}
    />
  );
}
