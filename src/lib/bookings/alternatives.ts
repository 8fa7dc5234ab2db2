import { EMPTY_SLOT_FILTER, searchAvailability } from "@/lib/availability/search";
import type { Slot } from "@/lib/availability/slots";
import { listActiveHalls } from "@/lib/halls";
import type { Tables } from "@/lib/sync/tables";

const MAX_ALTERNATIVE_COUNT = 4;

interface SlotRequest extends Pick<Slot, "date" | "session"> {
  guestCount: number | null;
}

/** Lists a few free slots on `date` in halls that hold `guestCount`, those of `session` first. */
export function listAlternativeSlots(
  tables: Tables,
  { date, session, guestCount }: SlotRequest,
  now: number,
): Slot[] {
  const halls = listActiveHalls(tables.halls).filter((hall) => hall.capacity >= (guestCount ?? 0));
  const query = { ...EMPTY_SLOT_FILTER, halls, dateFrom: date, dateTo: date };
  const { freeSlots } = searchAvailability(tables, query, now);
  return [
    ...freeSlots.filter((slot) => slot.session === session),
    ...freeSlots.filter((slot) => slot.session !== session),
  ].slice(0, MAX_ALTERNATIVE_COUNT);
}
