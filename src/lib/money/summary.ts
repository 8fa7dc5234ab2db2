import type { Booking } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { memoizeByIdentity } from "@/lib/collections";
import type { Tables } from "@/lib/sync/tables";

import { getNetAmount } from "./payments";

export interface MoneySummary {
  /** Payments less refunds, without voided ones. */
  paidAmount: number;
  /** Null while the booking has no price, as `balance` is. */
  totalAmount: number | null;
  balance: number | null;
  nextDueDate: string | null;
  isRefundDecided: boolean;
}

const sumPaymentsByBooking = memoizeByIdentity((payments: Tables["payments"]) => {
  const paidAmounts = new Map<string, number>();
  payments.forEach((payment) => {
    const { bookingId } = payment;
    paidAmounts.set(bookingId, (paidAmounts.get(bookingId) ?? 0) + getNetAmount(payment));
  });
  return paidAmounts;
});

export function getMoneySummary(
  tables: Pick<Tables, "bookingMoney" | "payments">,
  bookingId: string,
): MoneySummary {
  const money = tables.bookingMoney.get(bookingId);
  const paidAmount = sumPaymentsByBooking(tables.payments).get(bookingId) ?? 0;
  const totalAmount = money?.totalAmount ?? null;
  return {
    totalAmount,
    balance: totalAmount === null ? null : totalAmount - paidAmount,
    paidAmount,
    nextDueDate: money?.nextDueDate ?? null,
    isRefundDecided: money?.isRefundDecided ?? false,
  };
}

export interface SummarizedBooking {
  booking: Booking;
  summary: MoneySummary;
}

interface BookingGroups {
  active: SummarizedBooking[];
  /** Includes options that have expired. */
  cancelled: SummarizedBooking[];
}

const cachedGroups = new WeakMap<Tables, { now: number; groups: BookingGroups }>();

/** Every total and list starts from this result, so it is cached until `tables` or `now` changes. */
export function summarizeBookings(tables: Tables, now: number): BookingGroups {
  const cacheEntry = cachedGroups.get(tables);
  if (cacheEntry?.now === now) return cacheEntry.groups;

  const groups: BookingGroups = { active: [], cancelled: [] };
  for (const booking of tables.bookings.values()) {
    const isCancelled = getEffectiveStatus(booking, now) === "cancelled";
    const group = isCancelled ? groups.cancelled : groups.active;
    group.push({ booking, summary: getMoneySummary(tables, booking.id) });
  }
  cachedGroups.set(tables, { now, groups });
  return groups;
}

export function hasOpenBalance({ balance }: MoneySummary): boolean {
  return balance !== null && balance > 0;
}

/** For a cancelled booking: whether it holds money that the owner has neither refunded nor kept. */
export function isRefundUndecided({ paidAmount, isRefundDecided }: MoneySummary): boolean {
  return paidAmount > 0 && !isRefundDecided;
}
