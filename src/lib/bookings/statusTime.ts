import { memoizeByIdentity } from "@/lib/collections";
import { getBusinessDate, getStartOfDayMs } from "@/lib/dates";
import type { Tables } from "@/lib/sync/tables";

const listExpiryTimes = memoizeByIdentity((bookings: Tables["bookings"]) => {
  const expiryTimes: number[] = [];
  for (const { status, optionExpiresAt } of bookings.values()) {
    if (status === "option" && optionExpiresAt !== null) {
      expiryTimes.push(Date.parse(optionExpiresAt));
    }
  }
  return expiryTimes;
});

/** Rounds `now` down to the last midnight or option expiry, which changes no date or status. */
export function getStatusTime(bookings: Tables["bookings"], now: number): number {
  const pastExpiryTimes = listExpiryTimes(bookings).filter((expiryTime) => expiryTime <= now);
  return Math.max(getStartOfDayMs(getBusinessDate(now)), ...pastExpiryTimes);
}
