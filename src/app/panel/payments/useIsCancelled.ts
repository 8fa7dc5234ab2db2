import { useClock } from "@/contexts/clock";
import type { Booking } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";

export function useIsCancelled(booking: Booking): boolean {
  return useClock((now) => getEffectiveStatus(booking, now)) === "cancelled";
}
