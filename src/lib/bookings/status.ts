import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import type { Booking, BookingStatus } from "@/lib/api/types";
import { memoizeByIdentity } from "@/lib/collections";
import type { Tables } from "@/lib/sync/tables";

const EXPIRY_WARNING_MS = 48 * HOUR_MS;

/** Includes expired options that the server has not cancelled yet. */
export const listOptions = memoizeByIdentity((bookings: Tables["bookings"]) =>
  [...bookings.values()].filter((booking) => booking.status === "option"),
);

/** Returns the time until an option expires, or null for any other booking. */
export function getOptionRemainingMs(booking: Booking, now: number): number | null {
  if (booking.status !== "option" || booking.optionExpiresAt === null) return null;
  return Date.parse(booking.optionExpiresAt) - now;
}

/** An option past its expiry counts as cancelled before the server's job has cancelled it. */
export function getEffectiveStatus(booking: Booking, now: number): BookingStatus {
  if (booking.status !== "option") return booking.status;
  const remainingMs = getOptionRemainingMs(booking, now);
  return remainingMs !== null && remainingMs <= 0 ? "cancelled" : "option";
}

/** Whether `booking` is a running option or booked, and so can be moved or cancelled. */
export function isBookingActive(booking: Booking, now: number): boolean {
  const status = getEffectiveStatus(booking, now);
  return status === "option" || status === "booked";
}

export function isOptionExpiring(booking: Booking, now: number): boolean {
  const remainingMs = getOptionRemainingMs(booking, now);
  return remainingMs !== null && remainingMs > 0 && remainingMs <= EXPIRY_WARNING_MS;
}

/** Whether `booking` is an option that ran out, before or after the server's job cancelled it. */
export function isOptionExpired(booking: Booking, now: number): boolean {
  if (booking.status === "cancelled") return booking.cancellationCause === "expired";
  return getEffectiveStatus(booking, now) === "cancelled";
}

interface Countdown {
  unit: "minutes" | "hours" | "days";
  count: number;
}

/** Rounds `remainingMs` down, so that a countdown never promises time that the option lacks. */
export function getCountdown(remainingMs: number): Countdown {
  if (remainingMs > EXPIRY_WARNING_MS) {
    return { unit: "days", count: Math.floor(remainingMs / DAY_MS) };
  }
  if (remainingMs >= HOUR_MS) return { unit: "hours", count: Math.floor(remainingMs / HOUR_MS) };
  return { unit: "minutes", count: Math.max(1, Math.floor(remainingMs / MINUTE_MS)) };
}
