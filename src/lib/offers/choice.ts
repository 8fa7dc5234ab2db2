import { MAX_AMOUNT } from "@/constants/limits";
import type { Booking, Offer } from "@/lib/api/types";
import { getEffectiveStatus, isBookingActive } from "@/lib/bookings/status";
import { compareKeys } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

/** Lists the offer's own booking or, if it has none or that one is cancelled, its client's active ones. */
export function listOfferBookings(
  offer: Offer,
  bookings: Tables["bookings"],
  now: number,
): Booking[] {
  const ownBooking = bookings.get(offer.bookingId ?? "");
  if (ownBooking && getEffectiveStatus(ownBooking, now) !== "cancelled") return [ownBooking];
  return [...bookings.values()]
    .filter((booking) => booking.clientId === offer.clientId && isBookingActive(booking, now))
    .sort((first, second) => compareKeys(first.date, second.date));
}

interface TotalInput {
  guestCount: number;
  pricePerGuest: number;
  totalAmount: number | null;
  paidAmount: number;
}

/** Returns `guestCount` × `pricePerGuest`, or null if that is zero, already saved or not allowed. */
export function suggestNewTotal({
  guestCount,
  pricePerGuest,
  totalAmount,
  paidAmount,
}: TotalInput): number | null {
  const amount = guestCount * pricePerGuest;
  const isAllowed = amount > 0 && amount >= paidAmount && amount <= MAX_AMOUNT;
  return isAllowed && amount !== totalAmount ? amount : null;
}
