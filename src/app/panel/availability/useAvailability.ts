import { useNow } from "@/contexts/clock";
import { useTables } from "@/contexts/store";
import {
  type Availability,
  type AvailabilityQuery,
  searchAvailability,
} from "@/lib/availability/search";

export function useAvailability(query: AvailabilityQuery): Availability {
  return searchAvailability(useTables(), query, useNow());
}
