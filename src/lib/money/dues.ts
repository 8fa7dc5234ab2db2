import type { Booking } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { groupBy } from "@/lib/collections";
import { getBusinessDate } from "@/lib/dates";
import type { Tables } from "@/lib/sync/tables";

import { getMoneySummary } from "./summary";

export interface Due {
  booking: Booking;
  balance: number;
  nextDueDate: string | null;
  /** A balance without `nextDueDate` is due on the day of the event. */
  dueDate: string;
}

/** Lists the open balances whose due date `isSelected`, unsorted and without cancelled bookings. */
export function selectDues(
  tables: Tables,
  now: number,
  isSelected: (dueDate: string) => boolean = () => true,
): Due[] {
  const dues: Due[] = [];
  for (const booking of tables.bookings.values()) {
    const nextDueDate = tables.bookingMoney.get(booking.id)?.nextDueDate ?? null;
    const dueDate = nextDueDate ?? booking.date;
    if (!isSelected(dueDate) || getEffectiveStatus(booking, now) === "cancelled") continue;
    const { balance } = getMoneySummary(tables, booking.id);
    if (balance !== null && balance > 0) dues.push({ booking, balance, nextDueDate, dueDate });
  }
  return dues;
}

export function sortByDate<Item>(items: Item[], getDate: (item: Item) => string): Item[] {
  const itemsByDate = groupBy(items, getDate);
  return [...itemsByDate.keys()].sort().flatMap((date) => itemsByDate.get(date) ?? []);
}

/** Lists the balances of all bookings that are not cancelled, earliest `dueDate` first. */
export function listDues(tables: Tables, now: number): Due[] {
  return sortByDate(selectDues(tables, now), (due) => due.dueDate);
}

export function filterOverdue(dues: readonly Due[], today: string): Due[] {
  return dues.filter((due) => due.dueDate < today);
}

export function countOverdue(tables: Tables, now: number): number {
  const today = getBusinessDate(now);
  return selectDues(tables, now, (dueDate) => dueDate < today).length;
}
