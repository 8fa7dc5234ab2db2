import { useQuery } from "@tanstack/react-query";

import { DAY_MS } from "@/constants/time";
import { type Holidays, readCachedHolidays, refreshHolidays } from "@/lib/holidays";

import { useServices } from "./services";
import { useSyncEngine, useSyncStatus } from "./store";
import { useFormatters } from "./useFormatters";

const NO_HOLIDAYS: Holidays = {};

/** Returns the device's copy while it is refreshed. Holidays are only labels, so errors are ignored. */
export function useHolidays(): Holidays {
  const { storage } = useServices();
  const { apiClient } = useSyncEngine();
  const { language } = useFormatters();
  const isOnline = useSyncStatus((status) => status.isOnline);

  const { data: cachedHolidays } = useQuery({
    queryKey: ["cachedHolidays", language],
    queryFn: () => readCachedHolidays(storage, language),
    staleTime: Infinity,
  });
  const { data: fetchedHolidays } = useQuery({
    queryKey: ["holidays", language],
    queryFn: () => refreshHolidays(apiClient, storage, language),
    staleTime: DAY_MS,
    enabled: isOnline,
  });
  return fetchedHolidays ?? cachedHolidays ?? NO_HOLIDAYS;
}
