import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BookingCard } from "@/app/panel/bookings/components/BookingCard";
import { useSlotDetails } from "@/app/panel/halls/useSlotDetails";
import type { Booking } from "@/lib/api/types";

/** A booking in its client's own list, titled with the event instead of their name. */
export function ClientBookingCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  return (
    <BookingCard
      booking={booking}
      date={booking.date}
      title={t(`common.eventType.${booking.eventType}`)}
      details={useSlotDetails(booking)}
    />
  );
}
