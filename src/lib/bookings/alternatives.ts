import type { Hall, HallSession } from "@/lib/api/types";
import { getSlotState, type Slot } from "@/lib/availability/slots";
import { listActiveHalls } from "@/lib/halls";
import type { Tables } from "@/lib/sync/tables";

const MAX_ALTERNATIVE_COUNT = 4;

export interface Alternative {
  hall: Hall;
  session: HallSession;
}

/** Lists a few free slots on the day of `request` in halls that are large enough, its session first. */
export function listAlternatives(
  tables: Tables,
  request: Slot & { guestCount: number | null },
  now: number,
): Alternative[] {
  const alternatives = listActiveHalls(tables.halls)
    .filter((hall) => hall.capacity >= (request.guestCount ?? 0))
    .flatMap((hall) => hall.sessions.map((session) => ({ hall, session })))
    .filter(({ hall, session }) => {
      const slot = { hallId: hall.id, date: request.date, session };
      return getSlotState(tables, slot, now).status === "free";
    });
  return [
    ...alternatives.filter(({ session }) => session === request.session),
    ...alternatives.filter(({ session }) => session !== request.session),
  ].slice(0, MAX_ALTERNATIVE_COUNT);
}
