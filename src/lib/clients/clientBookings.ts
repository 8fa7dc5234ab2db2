import type { Booking } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { groupBy, memoizeByIdentity } from "@/lib/collections";
import { compareKeys } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

export interface ClientBookings {
  /** Nearest first. The other lists start with the latest. */
  upcoming: Booking[];
  past: Booking[];
  cancelled: Booking[];
}

const getBookingsByClient = memoizeByIdentity((bookings: Tables["bookings"]) =>
  groupBy(bookings.values(), (booking) => booking.clientId),
);

export function getClientBookings(
  bookings: Tables["bookings"],
  clientId: string,
  { now, today }: { now: number; today: string },
): ClientBookings {
  const sortedBookings = [...(getBookingsByClient(bookings).get(clientId) ?? [])].sort(
    (first, second) => compareKeys(first.date + first.session, second.date + second.session),
  );
  const activeBookings = sortedBookings.filter(
    (booking) => getEffectiveStatus(booking, now) !== "cancelled",
  );
  return {
    upcoming: activeBookings.filter((booking) => booking.date >= today),
    past: activeBookings.filter((booking) => booking.date < today).reverse(),
    cancelled: sortedBookings
      .filter((booking) => getEffectiveStatus(booking, now) === "cancelled")
      .reverse(),
  };
}
