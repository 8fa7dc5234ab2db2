import type { Booking } from "@/lib/api/types";
import { groupBy, memoizeByIdentity } from "@/lib/collections";
import type { Tables } from "@/lib/sync/tables";

import { summarizeBookings, type SummarizedBooking } from "./summary";

export interface Due {
  booking: Booking;
  balance: number;
  nextDueDate: string | null;
  /** A balance without `nextDueDate` is due on the day of the event. */
  dueDate: string;
}

const listOpenBalances = memoizeByIdentity((bookings: SummarizedBooking[]): Due[] => {
  const dues: Due[] = [];
  for (const { booking, summary } of bookings) {
    const { balance, nextDueDate } = summary;
    if (balance === null || balance <= 0) continue;
    dues.push({ booking, balance, nextDueDate, dueDate: nextDueDate ?? booking.date });
  }
  return sortByDate(dues, (due) => due.dueDate);
});

export function sortByDate<Item>(items: Item[], getDate: (item: Item) => string): Item[] {
  const itemsByDate = groupBy(items, getDate);
  return [...itemsByDate.keys()].sort().flatMap((date) => itemsByDate.get(date) ?? []);
}

/** Lists the balances of all bookings that are not cancelled, earliest `dueDate` first. */
export function listDues(tables: Tables, now: number): readonly Due[] {
  return listOpenBalances(summarizeBookings(tables, now).active);
}

export function filterOverdue(dues: readonly Due[], today: string): Due[] {
  return dues.filter((due) => due.dueDate < today);
}
