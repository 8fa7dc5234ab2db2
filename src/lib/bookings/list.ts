import type { Booking } from "@/lib/api/types";
import { getBookingsByDate, HALL_SESSIONS } from "@/lib/availability/slots";
import { findClientIds } from "@/lib/clients/clientSearch";
import { groupBy, memoizeByIdentity } from "@/lib/collections";
import { getBusinessDate } from "@/lib/dates";
import { getMonth } from "@/lib/months";
import { parseSearchTerms } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

import { getEffectiveStatus } from "./status";

export const BOOKING_FILTERS = [
  "all",
  "upcoming",
  "option",
  "booked",
  "completed",
  "cancelled",
] as const;

export type BookingFilter = (typeof BOOKING_FILTERS)[number];

const LATEST_FIRST_FILTERS: readonly BookingFilter[] = ["all", "completed", "cancelled"];

export type BookingsByFilter = Record<BookingFilter, Booking[]>;

export type BookingListRow =
  | { kind: "month"; key: string; firstDate: string; bookingCount: number }
  | { kind: "booking"; key: string; booking: Booking };

/** Lists the bookings by date and session. Sorting the distinct dates is the cheaper sort. */
const listChronologically = memoizeByIdentity((bookings: Tables["bookings"]) => {
  const bookingsByDate = getBookingsByDate(bookings);
  const sortedBookings: Booking[] = [];
  for (const date of [...bookingsByDate.keys()].sort()) {
    const dayBookings = bookingsByDate.get(date) ?? [];
    for (const session of HALL_SESSIONS) {
      dayBookings.forEach((booking) => {
        if (booking.session === session) sortedBookings.push(booking);
      });
    }
  }
  return sortedBookings;
});

/** Lists the bookings whose client's name or phone matches `query`, by date and session. */
export function searchBookings(
  { bookings, clients }: Pick<Tables, "bookings" | "clients">,
  query: string,
): Booking[] {
  const terms = parseSearchTerms(query);
  const sortedBookings = listChronologically(bookings);
  if (terms.length === 0) return sortedBookings;
  const clientIds = findClientIds(clients, terms);
  return sortedBookings.filter((booking) => clientIds.has(booking.clientId));
}

/** `bookings` must be chronological. */
export function groupByFilter(bookings: readonly Booking[], now: number): BookingsByFilter {
  const today = getBusinessDate(now);
  const groups: BookingsByFilter = {
    all: [...bookings],
    upcoming: [],
    option: [],
    booked: [],
    completed: [],
    cancelled: [],
  };
  for (const booking of bookings) {
    const status = getEffectiveStatus(booking, now);
    groups[status].push(booking);
    if (status !== "cancelled" && booking.date >= today) groups.upcoming.push(booking);
  }
  for (const filter of LATEST_FIRST_FILTERS) groups[filter].reverse();
  return groups;
}

/** Puts a header row before each month of the sorted `bookings`. */
export function buildListRows(bookings: readonly Booking[]): BookingListRow[] {
  const rows: BookingListRow[] = [];
  for (const [month, monthBookings] of groupBy(bookings, ({ date }) => getMonth(date))) {
    rows.push({
      kind: "month",
      key: month,
      firstDate: `${month}-01`,
      bookingCount: monthBookings.length,
    });
    for (const booking of monthBookings) rows.push({ kind: "booking", key: booking.id, booking });
  }
  return rows;
}
