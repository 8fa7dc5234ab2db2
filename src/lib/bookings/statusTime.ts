import { memoizeByIdentity } from "@/lib/collections";
import { getBusinessDate, getStartOfDayMs } from "@/lib/dates";
import type { Tables } from "@/lib/sync/tables";

import { listOptions } from "./status";

const listExpiryTimes = memoizeByIdentity((bookings: Tables["bookings"]) =>
  listOptions(bookings).flatMap(({ optionExpiresAt }) =>
    optionExpiresAt === null ? [] : [Date.parse(optionExpiresAt)],
  ),
);

/** Rounds `now` down to the last midnight or option expiry, which changes no date or status. */
export function getStatusTime(bookings: Tables["bookings"], now: number): number {
  const pastExpiryTimes = listExpiryTimes(bookings).filter((expiryTime) => expiryTime <= now);
  return Math.max(getStartOfDayMs(getBusinessDate(now)), ...pastExpiryTimes);
}
