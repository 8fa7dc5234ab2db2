import type { Booking, HallClosure, HallSession } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { groupBy, memoizeByIdentity } from "@/lib/collections";
import type { Tables } from "@/lib/sync/tables";

export const HALL_SESSIONS: readonly HallSession[] = ["day", "evening"];

export interface Slot {
  hallId: string;
  date: string;
  session: HallSession;
}

export type SlotState =
  | { status: "free" }
  | { status: "option" | "booked"; booking: Booking }
  | { status: "closed"; closure: HallClosure }
  | { status: "notOffered" };

export type SlotStatus = SlotState["status"];

export const getBookingsByDate = memoizeByIdentity((bookings: Tables["bookings"]) =>
  groupBy(bookings.values(), (booking) => booking.date),
);

/** What decides the states of one date's slots. Build it once for all of them. */
interface DaySchedule {
  halls: Tables["halls"];
  /** Without cancelled bookings. */
  bookingsByHall: Map<string, Booking[]>;
  closures: HallClosure[];
}

export function buildDaySchedule(tables: Tables, date: string, now: number): DaySchedule {
  const bookings = (getBookingsByDate(tables.bookings).get(date) ?? []).filter(
    (booking) => getEffectiveStatus(booking, now) !== "cancelled",
  );
  return {
    halls: tables.halls,
    bookingsByHall: groupBy(bookings, (booking) => booking.hallId),
    closures: [...tables.hallClosures.values()].filter(
      ({ dateFrom, dateTo }) => dateFrom <= date && date <= dateTo,
    ),
  };
}

/** The one rule for whether a slot can be booked. `schedule` must be that of `slot.date`. */
export function resolveSlotState(schedule: DaySchedule, slot: Slot): SlotState {
  const { hallId, session } = slot;
  const booking = schedule.bookingsByHall.get(hallId)?.find((other) => other.session === session);
  if (booking) return { status: booking.status === "option" ? "option" : "booked", booking };

  const hall = schedule.halls.get(hallId);
  if (!hall || hall.archived || !hall.sessions.includes(session)) return { status: "notOffered" };
  const closure = schedule.closures.find((other) => isSlotInClosure(slot, other));
  return closure ? { status: "closed", closure } : { status: "free" };
}

export function getSlotState(tables: Tables, slot: Slot, now: number): SlotState {
  return resolveSlotState(buildDaySchedule(tables, slot.date, now), slot);
}

export function isSlotInClosure(
  slot: Slot,
  closure: Pick<HallClosure, "hallId" | "dateFrom" | "dateTo" | "sessions">,
): boolean {
  return (
    closure.dateFrom <= slot.date &&
    slot.date <= closure.dateTo &&
    (closure.hallId === null || closure.hallId === slot.hallId) &&
    closure.sessions.includes(slot.session)
  );
}

export function isSameSlot(first: Slot, second: Slot): boolean {
  return (
    first.hallId === second.hallId && first.date === second.date && first.session === second.session
  );
}
