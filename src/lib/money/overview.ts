/** The figures and lists of the Payments screen. A month is a string such as "2027-06". */

import type { Booking } from "@/lib/api/types";
import { getMonth } from "@/lib/months";
import type { Tables } from "@/lib/sync/tables";

import { type Due, sortByDate } from "./dues";
import { getNetAmount, type PaymentMethod } from "./payments";
import { isRefundUndecided, summarizeBookings, type SummarizedBooking } from "./summary";

export const DUE_PERIODS = ["overdue", "thisMonth", "later"] as const;
type DuePeriod = (typeof DUE_PERIODS)[number];

export interface MonthTotals {
  paidAmount: number;
  balance: number;
}

/** Refunds are subtracted. An opening payment has no method, and was received before its date. */
export function sumReceivedByMethod(
  payments: Tables["payments"],
  month: string,
): Record<PaymentMethod, number> {
  const amounts = { cash: 0, card: 0, transfer: 0 };
  for (const payment of payments.values()) {
    if (payment.method !== null && payment.paidAt.startsWith(month)) {
      amounts[payment.method] += getNetAmount(payment);
    }
  }
  return amounts;
}

export function sumDuesByPeriod(dues: readonly Due[], today: string): Record<DuePeriod, number> {
  const month = getMonth(today);
  const amounts = { overdue: 0, thisMonth: 0, later: 0 };
  for (const { dueDate, balance } of dues) {
    if (dueDate < today) amounts.overdue += balance;
    else if (dueDate.startsWith(month)) amounts.thisMonth += balance;
    else amounts.later += balance;
  }
  return amounts;
}

/** Leaves out cancelled bookings. */
export function sumByEventMonth(tables: Tables, now: number): Map<string, MonthTotals> {
  const totalsByMonth = new Map<string, MonthTotals>();
  for (const { booking, summary } of summarizeBookings(tables, now).active) {
    if (summary.balance === null) continue;
    const month = getMonth(booking.date);
    const totals = totalsByMonth.get(month) ?? { paidAmount: 0, balance: 0 };
    totals.paidAmount += summary.paidAmount;
    totals.balance += summary.balance;
    totalsByMonth.set(month, totals);
  }
  return totalsByMonth;
}

/** Lists upcoming bookings from the nearest, then past ones from the latest. */
export function listUnpricedBookings(tables: Tables, now: number, today: string): Booking[] {
  const unpricedBookings = summarizeBookings(tables, now)
    .active.filter(({ summary }) => summary.totalAmount === null)
    .map(({ booking }) => booking);
  const bookings = sortByDate(unpricedBookings, (booking) => booking.date);
  return [
    ...bookings.filter((booking) => booking.date >= today),
    ...bookings.filter((booking) => booking.date < today).reverse(),
  ];
}

export function listUndecidedRefunds(tables: Tables, now: number): SummarizedBooking[] {
  return summarizeBookings(tables, now).cancelled.filter(({ summary }) =>
    isRefundUndecided(summary),
  );
}
