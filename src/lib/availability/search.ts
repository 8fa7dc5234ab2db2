import type { Hall, HallSession } from "@/lib/api/types";
import { getBusinessDate, getLatestEventDate, getWeekday } from "@/lib/dates";
import { type DateRange, listDates } from "@/lib/months";
import type { Tables } from "@/lib/sync/tables";

import {
  buildDaySchedule,
  HALL_SESSIONS,
  resolveSlotState,
  type Slot,
  type SlotStatus,
} from "./slots";

export interface SlotFilter {
  /** 1 for Monday to 7 for Sunday. An empty list matches every day. */
  weekdays: number[];
  session: HallSession | "any";
}

export interface AvailabilityQuery extends DateRange, SlotFilter {
  halls: readonly Hall[];
}

export interface SlotResult {
  slot: Slot;
  status: SlotStatus;
}

export interface DayResult {
  date: string;
  slotResults: SlotResult[];
}

export interface Availability {
  halls: readonly Hall[];
  days: DayResult[];
  /** Ordered by date, then session, then hall. */
  freeSlots: Slot[];
}

export const EMPTY_SLOT_FILTER: SlotFilter = { weekdays: [], session: "any" };

/** Returns the state of every slot that matches `query`, on the dates that can be booked. */
export function searchAvailability(
  tables: Tables,
  query: AvailabilityQuery,
  now: number,
): Availability {
  const { halls } = query;
  const sessions = query.session === "any" ? HALL_SESSIONS : [query.session];
  const days: DayResult[] = [];
  const freeSlots: Slot[] = [];
  for (const date of listMatchingDates(query, getBusinessDate(now))) {
    const schedule = buildDaySchedule(tables, date, now);
    const slotResults: SlotResult[] = [];
    for (const session of sessions) {
      for (const hall of halls) {
        const slot = { hallId: hall.id, date, session };
        const { status } = resolveSlotState(schedule, slot);
        slotResults.push({ slot, status });
        if (status === "free") freeSlots.push(slot);
      }
    }
    days.push({ date, slotResults });
  }
  return { halls, days, freeSlots };
}

function listMatchingDates({ weekdays, ...range }: AvailabilityQuery, today: string): string[] {
  const latestDate = getLatestEventDate(today);
  return listDates(range)
    .filter((date) => today <= date && date <= latestDate)
    .filter((date) => weekdays.length === 0 || weekdays.includes(getWeekday(date)));
}
