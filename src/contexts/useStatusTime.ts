import { getStatusTime } from "@/lib/bookings/statusTime";

import { useClock } from "./clock";
import { useTable } from "./store";

/**
 * A `now` for long lists that depend only on today's date and the bookings' effective statuses.
 * It changes at midnight and when an option expires, not at every tick of the clock.
 */
export function useStatusTime(): number {
  const bookings = useTable("bookings");
  return useClock((now) => getStatusTime(bookings, now));
}
