import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { useToday } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { getMonth, getYear } from "@/lib/months";

import { BookingCard } from "./BookingCard";

/** For a list without month headings: names the month and year unless they are the current ones. */
export function DatedBookingCard({ booking }: { booking: Booking }): ReactNode {
  const { formatDate } = useFormatters();
  const today = useToday();
  const { date } = booking;

  return (
    <BookingCard
      booking={booking}
      date={getMonth(date) === getMonth(today) ? undefined : date}
      footer={
        getYear(date) !== getYear(today) && (
          <AppText variant="label" color="secondaryText">
            {formatDate(date, "weekdayDate")}
          </AppText>
        )
      }
    />
  );
}
