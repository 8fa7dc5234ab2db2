import type { Booking } from "@/lib/api/types";
import {
  getEffectiveStatus,
  getOptionRemainingMs,
  isOptionExpiring,
  listOptions,
} from "@/lib/bookings/status";
import { getBusinessDate } from "@/lib/dates";
import type { Tables } from "@/lib/sync/tables";

import { getBookingsByDate, HALL_SESSIONS } from "./slots";

// The Calendar does not virtualise this list. The Bookings screen has the rest.
const MAX_OPTION_COUNT = 20;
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
  return [...listExpiringOptions(bookings, now), ...listNextEvents(bookings, hallId, now)];
}

function listExpiringOptions(bookings: Tables["bookings"], now: number): Booking[] {
  const today = getBusinessDate(now);
  const getRemainingMs = (option: Booking): number => getOptionRemainingMs(option, now) ?? 0;
  return listOptions(bookings)
    .filter((option) => option.date >= today && isOptionExpiring(option, now))
    .sort((first, second) => getRemainingMs(first) - getRemainingMs(second))
    .slice(0, MAX_OPTION_COUNT);
}

function listNextEvents(
  bookings: Tables["bookings"],
  hallId: string | null,
  now: number,
): Booking[] {
  const today = getBusinessDate(now);
  const bookingsByDate = getBookingsByDate(bookings);
  const upcomingDates = [...bookingsByDate.keys()].filter((date) => date >= today).sort();
  const events: Booking[] = [];
  for (const date of upcomingDates) {
    const dayEvents = (bookingsByDate.get(date) ?? [])
      .filter((booking) => hallId === null || booking.hallId === hallId)
      .filter((booking) => getEffectiveStatus(booking, now) !== "cancelled")
      .filter((booking) => !isOptionExpiring(booking, now));
    events.push(...dayEvents.sort(compareSessions));
    if (events.length >= MAX_EVENT_COUNT) break;
  }
  return events.slice(0, MAX_EVENT_COUNT);
}

function compareSessions(first: Booking, second: Booking): number {
  return HALL_SESSIONS.indexOf(first.session) - HALL_SESSIONS.indexOf(second.session);
}
