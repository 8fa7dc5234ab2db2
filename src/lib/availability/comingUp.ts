import type { Booking } from "@/lib/api/types";
import { getEffectiveStatus, getOptionRemainingMs, isOptionExpiring } from "@/lib/bookings/status";
import { getBusinessDate } from "@/lib/dates";
import type { Tables } from "@/lib/sync/tables";

import { getBookingsByDate, HALL_SESSIONS } from "./slots";

const MAX_EVENT_COUNT = 6;

/**
 * Lists the expiring options of every hall, most urgent first, and then the next events of
 * `hallId`, or of all halls if it is null.
 */
export function listComingUp(
  bookings: Tables["bookings"],
  hallId: string | null,
  now: number,
): Booking[] {
  const upcomingBookings = listUpcomingBookings(bookings, now);
  const getRemainingMs = (option: Booking): number => getOptionRemainingMs(option, now) ?? 0;
  const expiringOptions = upcomingBookings
    .filter((booking) => isOptionExpiring(booking, now))
    .sort((first, second) => getRemainingMs(first) - getRemainingMs(second));
  const nextEvents = upcomingBookings
    .filter((booking) => hallId === null || booking.hallId === hallId)
    .filter((booking) => !isOptionExpiring(booking, now));
  return [...expiringOptions, ...nextEvents.slice(0, MAX_EVENT_COUNT)];
}

function listUpcomingBookings(bookings: Tables["bookings"], now: number): Booking[] {
  const today = getBusinessDate(now);
  const bookingsByDate = getBookingsByDate(bookings);
  return [...bookingsByDate.keys()]
    .filter((date) => date >= today)
    .sort()
    .flatMap((date) => [...(bookingsByDate.get(date) ?? [])].sort(compareSessions))
    .filter((booking) => getEffectiveStatus(booking, now) !== "cancelled");
}

function compareSessions(first: Booking, second: Booking): number {
  return HALL_SESSIONS.indexOf(first.session) - HALL_SESSIONS.indexOf(second.session);
}
