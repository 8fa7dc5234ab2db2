/** The bookings that keep a hall from being closed, archived or losing a session. */

import type { Booking, Hall, HallClosure } from "@/lib/api/types";
import { isSlotInClosure } from "@/lib/availability/slots";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { getBusinessDate } from "@/lib/dates";
import { compareKeys } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

export function listBookingsInClosure(
  bookings: Tables["bookings"],
  closure: Pick<HallClosure, "hallId" | "dateFrom" | "dateTo" | "sessions">,
  now: number,
): Booking[] {
  return listOccupyingBookings(bookings, now, (booking) => isSlotInClosure(booking, closure));
}

/** Lists the bookings from today on in sessions that the edited `hall` would no longer offer. */
export function listBookingsInRemovedSessions(
  bookings: Tables["bookings"],
  hall: Pick<Hall, "id" | "sessions" | "archived">,
  now: number,
): Booking[] {
  const today = getBusinessDate(now);
  const offeredSessions = hall.archived ? [] : hall.sessions;
  return listOccupyingBookings(
    bookings,
    now,
    ({ hallId, date, session }) =>
      hallId === hall.id && date >= today && !offeredSessions.includes(session),
  );
}

function listOccupyingBookings(
  bookings: Tables["bookings"],
  now: number,
  isMatch: (booking: Booking) => boolean,
): Booking[] {
  return [...bookings.values()]
    .filter((booking) => isMatch(booking) && getEffectiveStatus(booking, now) !== "cancelled")
    .sort((first, second) => compareKeys(first.date, second.date));
}
