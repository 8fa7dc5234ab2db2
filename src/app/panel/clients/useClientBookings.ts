import { useToday } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import { useStatusTime } from "@/contexts/useStatusTime";
import { type ClientBookings, getClientBookings } from "@/lib/clients/clientBookings";

export function useClientBookings(clientId: string): ClientBookings {
  const now = useStatusTime();
  return getClientBookings(useTable("bookings"), clientId, { now, today: useToday() });
}
