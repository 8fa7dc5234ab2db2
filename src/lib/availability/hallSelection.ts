import type { Hall } from "@/lib/api/types";

export interface HallSelection {
  /** Null unless exactly one hall is selected. */
  hallId: string | null;
  halls: readonly Hall[];
}

/** Null selects all halls. An id that is undefined or no longer active selects the first hall. */
export function selectHalls(
  activeHalls: readonly Hall[],
  requestedHallId: string | null | undefined,
): HallSelection {
  const hall = activeHalls.find(({ id }) => id === requestedHallId) ?? activeHalls[0];
  const isAllHalls = requestedHallId === null && activeHalls.length > 1;
  if (isAllHalls || !hall) return { hallId: null, halls: activeHalls };
  return { hallId: hall.id, halls: [hall] };
}
