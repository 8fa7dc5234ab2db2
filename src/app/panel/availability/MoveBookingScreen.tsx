import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { Card } from "@/components/Card";
import { Screen } from "@/components/screen/Screen";
import { EmptyState, MissingRecordState } from "@/components/states";
import { useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import type { Booking, ErrorCode } from "@/lib/api/types";
import { EMPTY_SLOT_FILTER } from "@/lib/availability/search";
import { listActiveHalls } from "@/lib/halls";
import { getMonth } from "@/lib/months";
import { joinDetails } from "@/lib/text";

import { AvailabilityGrid } from "./components/AvailabilityGrid";
import { buildMonthPeriod, PeriodFields } from "./components/PeriodFields";
import { SlotFilterFields } from "./components/SlotFilterFields";
import { SlotSummary } from "./components/SlotSummary";
import { useAvailability } from "./useAvailability";
import { useMoveBooking } from "./useMoveBooking";

/** Returns the code with which the server would refuse to move `booking`, if any. */
function useRefusalCode(booking: Booking): ErrorCode | null {
  const { isReadOnly, canEditBooking } = usePermissions();
  if (isReadOnly) return "trial_expired";
  if (!canEditBooking) return "forbidden";
  return booking.status === "completed" ? "invalid_transition" : null;
}

export function MoveBookingScreen({
  navigation,
  route,
}: PanelScreenProps<"MoveBooking">): ReactNode {
  const { t } = useTranslation();
  const booking = useTable("bookings").get(route.params.bookingId);
  return (
    <Screen title={t("availability.move.title")} leadingButton="close">
      {booking ? (
        <TargetSlotPicker booking={booking} />
      ) : (
        <MissingRecordState onBack={() => navigation.goBack()} />
      )}
    </Screen>
  );
}

function TargetSlotPicker({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { date, hallId, guestCount } = booking;
  const today = useToday();
  const clientName = useClientName(booking.clientId);
  const refusalCode = useRefusalCode(booking);
  const moveBooking = useMoveBooking(booking);
  const [period, setPeriod] = useState(() =>
    buildMonthPeriod(getMonth(date < today ? today : date)),
  );
  const [filter, setFilter] = useState(EMPTY_SLOT_FILTER);

  // Capacity is checked only when the hall changes.
  const halls = listActiveHalls(useTable("halls")).filter(
    (hall) => hall.id === hallId || hall.capacity >= (guestCount ?? 0),
  );
  const availability = useAvailability({ ...period, ...filter, halls });

  if (refusalCode !== null) {
    const message = t(`errors.request.${refusalCode}`);
    return <EmptyState icon={Lock} title={t("availability.move.refusedTitle")} message={message} />;
  }
  const guests = guestCount !== null && t("common.guestCount", { count: guestCount });
  return (
    <AvailabilityGrid
      header={
        <>
          <Card>
            <SlotSummary caption={joinDetails([clientName, guests])} slot={booking} />
          </Card>
          <Card>
            <PeriodFields value={period} onChange={setPeriod} />
            <SlotFilterFields value={filter} onChange={setFilter} />
          </Card>
        </>
      }
      availability={availability}
      sourceSlot={booking}
      onSlotPress={({ slot }) => void moveBooking(slot)}
    />
  );
}
