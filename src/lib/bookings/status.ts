import { HOUR_MS } from "@/constants/time";
import type { Booking, BookingStatus } from "@/lib/api/types";

const EXPIRY_WARNING_MS = 48 * HOUR_MS;

/** Returns the time until an option expires, or null for any other booking. */
export function getOptionRemainingMs(booking: Booking, now: number): number | null {
  if (booking.status !== "option" || booking.optionExpiresAt === null) return null;
  return Date.parse(booking.optionExpiresAt) - now;
}

/** An option past its expiry counts as cancelled before the server's job has cancelled it. */
export function getEffectiveStatus(booking: Booking, now: number): BookingStatus {
  const remainingMs = getOptionRemainingMs(booking, now);
  return remainingMs !== null && remainingMs <= 0 ? "cancelled" : booking.status;
}

export function isOptionExpiring(booking: Booking, now: number): boolean {
  const remainingMs = getOptionRemainingMs(booking, now);
  return remainingMs !== null && remainingMs > 0 && remainingMs <= EXPIRY_WARNING_MS;
}
