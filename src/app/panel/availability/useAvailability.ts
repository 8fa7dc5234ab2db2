import { useTables } from "@/contexts/store";
import { useStatusTime } from "@/contexts/useStatusTime";
import {
  type Availability,
  type AvailabilityQuery,
  searchAvailability,
} from "@/lib/availability/search";

export function useAvailability(query: AvailabilityQuery): Availability {
  return searchAvailability(useTables(), query, useStatusTime());
}
