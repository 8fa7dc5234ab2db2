import type { Booking, Payment } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { groupBy, memoizeByIdentity } from "@/lib/collections";
import type { Tables } from "@/lib/sync/tables";

import { getNetAmount } from "./payments";

export interface MoneySummary {
  /** Null while the booking has no price, as `balance` is. */
  totalAmount: number | null;
  balance: number | null;
  /** Payments less refunds, without voided ones. */
  paidAmount: number;
  depositAmount: number;
  nextDueDate: string | null;
  isRefundDecided: boolean;
  payments: readonly Payment[];
}

const groupPaymentsByBooking = memoizeByIdentity((payments: Tables["payments"]) =>
  groupBy(payments.values(), (payment) => payment.bookingId),
);

export function getMoneySummary(
  tables: Pick<Tables, "bookingMoney" | "payments">,
  bookingId: string,
): MoneySummary {
  const money = tables.bookingMoney.get(bookingId);
  const payments = groupPaymentsByBooking(tables.payments).get(bookingId) ?? [];
  const totalAmount = money?.totalAmount ?? null;
  let paidAmount = 0;
  let depositAmount = 0;
  for (const payment of payments) {
    const netAmount = getNetAmount(payment);
    paidAmount += netAmount;
    if (payment.kind === "deposit") depositAmount += netAmount;
  }
  return {
    totalAmount,
    balance: totalAmount === null ? null : totalAmount - paidAmount,
    paidAmount,
    depositAmount,
    nextDueDate: money?.nextDueDate ?? null,
    isRefundDecided: money?.isRefundDecided ?? false,
    payments,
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
