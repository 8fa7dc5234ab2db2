import type { Booking } from "@/lib/api/types";
import { addDays, getBusinessDate } from "@/lib/dates";

const DEFAULT_OPTION_DAY_COUNT = 3;
const EXTENSION_DAY_COUNTS = [1, 3, 7];

/** Returns the default last day of an option, before `clampExpiryDate`. */
export function getDefaultExpiryDate(today: string): string {
  return addDays(today, DEFAULT_OPTION_DAY_COUNT);
}

/** An option never runs past the day of its event. An empty `eventDate` sets no limit. */
export function clampExpiryDate(expiryDate: string, eventDate: string): string {
  return eventDate !== "" && eventDate < expiryDate ? eventDate : expiryDate;
}

export function isExpiryAfterEvent({ status, optionExpiresAt, date }: Booking): boolean {
  return status === "option" && optionExpiresAt !== null && getBusinessDate(optionExpiresAt) > date;
}

/** Returns the last day of an option that is still running at `now`, or null. */
export function getRunningExpiryDate(
  { optionExpiresAt }: Partial<Pick<Booking, "optionExpiresAt">>,
  now: number,
): string | null {
  if (!optionExpiresAt || Date.parse(optionExpiresAt) <= now) return null;
  return getBusinessDate(optionExpiresAt);
}

interface Extension {
  dayCount: number;
  expiryDate: string;
}

/** Lists the usual extensions that still fit between a running option's last day and its event. */
export function listExtensions(booking: Booking, now: number): Extension[] {
  const currentExpiryDate = getRunningExpiryDate(booking, now);
  if (booking.status !== "option" || currentExpiryDate === null) return [];
  return EXTENSION_DAY_COUNTS.map((dayCount) => ({
    dayCount,
    expiryDate: addDays(currentExpiryDate, dayCount),
  })).filter(({ expiryDate }) => expiryDate <= booking.date);
}
