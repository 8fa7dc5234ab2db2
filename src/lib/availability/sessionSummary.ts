import type { Booking, Hall, HallSession } from "@/lib/api/types";
import type { Tables } from "@/lib/sync/tables";

import { buildDaySchedule, HALL_SESSIONS, resolveSlotState, type SlotStatus } from "./slots";

/** From the most to the least available: an option may still be released. */
const STATUS_PRIORITY: readonly SlotStatus[] = ["free", "option", "booked", "closed"];

/** One session of one day, over one or more halls. */
export interface SessionSummary {
  session: HallSession;
  /** The status of the most available hall. */
  status: SlotStatus;
  freeHallCount: number;
  bookings: Booking[];
}

export function summarizeSessions(
  tables: Tables,
  halls: readonly Hall[],
  date: string,
  now: number,
): SessionSummary[] {
  const schedule = buildDaySchedule(tables, date, now);
  return HALL_SESSIONS.map((session) => {
    const states = halls.map(({ id }) => resolveSlotState(schedule, { hallId: id, date, session }));
    const statuses = states.map((state) => state.status);
    return {
      session,
      status: STATUS_PRIORITY.find((status) => statuses.includes(status)) ?? "notOffered",
      freeHallCount: statuses.filter((status) => status === "free").length,
      bookings: states.flatMap((state) => ("booking" in state ? [state.booking] : [])),
    };
  });
}
