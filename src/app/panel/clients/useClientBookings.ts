import { useNow, useToday } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import { type ClientBookings, getClientBookings } from "@/lib/clients/clientBookings";

export function useClientBookings(clientId: string): ClientBookings {
  return getClientBookings(useTable("bookings"), clientId, { now: useNow(), today: useToday() });
}
