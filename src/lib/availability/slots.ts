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

/** The one rule for whether a slot can be booked. */
export function getSlotState(tables: Tables, slot: Slot, now: number): SlotState {
  const booking = findOccupyingBooking(tables, slot, now);
  if (booking) return { status: booking.status === "option" ? "option" : "booked", booking };

  const hall = tables.halls.get(slot.hallId);
  if (!hall || hall.archived || !hall.sessions.includes(slot.session)) {
    return { status: "notOffered" };
  }
  for (const closure of tables.hallClosures.values()) {
    if (isSlotInClosure(slot, closure)) return { status: "closed", closure };
  }
  return { status: "free" };
}

function findOccupyingBooking(tables: Tables, slot: Slot, now: number): Booking | undefined {
  return getBookingsByDate(tables.bookings)
    .get(slot.date)
    ?.find(
      (booking) => isSameSlot(booking, slot) && getEffectiveStatus(booking, now) !== "cancelled",
    );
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
