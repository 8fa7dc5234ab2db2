import type { WaitlistEntry } from "@/lib/api/types";
import { getSlotState, type Slot, type SlotState } from "@/lib/availability/slots";
import { groupBy, memoizeByIdentity } from "@/lib/collections";
import { getBusinessDate } from "@/lib/dates";
import { compareKeys } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

/** The clients who wait for one slot, in the order in which they were added. */
export interface Waitlist {
  key: string;
  slot: Slot;
  slotState: SlotState;
  entries: WaitlistEntry[];
}

/** Keys sort by date, then session. */
function buildWaitlistKey({ date, session, hallId }: Slot): string {
  return `${date}/${session}/${hallId}`;
}

const getEntriesByKey = memoizeByIdentity((entries: Tables["waitlistEntries"]) =>
  groupBy(entries.values(), buildWaitlistKey),
);

export function getWaitlist(
  tables: Tables,
  { hallId, date, session }: Slot,
  now: number,
): Waitlist {
  const slot = { hallId, date, session };
  const key = buildWaitlistKey(slot);
  const slotState = getSlotState(tables, slot, now);
  // The server deletes the holder's entry, but only once their booking has been synced.
  const holderId = getHolderId(slotState);
  const entries = (getEntriesByKey(tables.waitlistEntries).get(key) ?? [])
    .filter((entry) => entry.clientId !== holderId)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return { key, slot, slotState, entries };
}

/** Lists the waitlists from today on by date, those of free slots first. */
export function listWaitlists(tables: Tables, now: number): Waitlist[] {
  const today = getBusinessDate(now);
  const waitlists = [...getEntriesByKey(tables.waitlistEntries).values()]
    .flatMap(([entry]) => (entry && entry.date >= today ? [getWaitlist(tables, entry, now)] : []))
    .filter(({ entries }) => entries.length > 0)
    .sort((first, second) => compareKeys(first.key, second.key));
  return [
    ...waitlists.filter(({ slotState }) => slotState.status === "free"),
    ...waitlists.filter(({ slotState }) => slotState.status !== "free"),
  ];
}

/** Lists the waitlists that a client is on, each with that client's entries only. */
export function listClientWaitlists(tables: Tables, clientId: string, now: number): Waitlist[] {
  return listWaitlists(tables, now)
    .map((waitlist) => ({
      ...waitlist,
      entries: waitlist.entries.filter((entry) => entry.clientId === clientId),
    }))
    .filter(({ entries }) => entries.length > 0);
}

/** Returns why a client cannot join `waitlist`, or null if they can. */
export function findEntryConflict(
  { slotState, entries }: Waitlist,
  clientId: string,
): "notOffered" | "alreadyHolding" | "alreadyWaiting" | null {
  if (slotState.status === "notOffered") return "notOffered";
  if (getHolderId(slotState) === clientId) return "alreadyHolding";
  return entries.some((entry) => entry.clientId === clientId) ? "alreadyWaiting" : null;
}

function getHolderId(slotState: SlotState): string | null {
  return "booking" in slotState ? slotState.booking.clientId : null;
}
