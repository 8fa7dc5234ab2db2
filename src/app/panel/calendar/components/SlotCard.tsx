import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { SlotWaitlist } from "@/app/panel/waitlist/components/SlotWaitlist";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { HallClosure } from "@/lib/api/types";
import { getSlotState, type Slot } from "@/lib/availability/slots";

import { FreeSlotActions } from "./FreeSlotActions";
import { SessionHeader, SlotStatusBadge } from "./SessionHeader";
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
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  const dates = [...new Set([closure.dateFrom, closure.dateTo])];
  return (
    <ListRow
      title={closure.reason || t("calendar.day.closedWithoutReason")}
      subtitle={dates.map((date) => formatDate(date, "shortDate")).join(" – ")}
      onPress={canManageBusiness ? () => navigation.replace("Closures") : undefined}
    />
  );
}
