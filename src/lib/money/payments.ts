import type { Payment, Schemas } from "@/lib/api/types";
import type { Tables } from "@/lib/sync/tables";

export type PaymentKind = Schemas["PaymentKind"];
export type PaymentMethod = Schemas["PaymentMethod"];

export const PAYMENT_METHODS = ["cash", "card", "transfer"] as const;
export const INCOMING_PAYMENT_KINDS = ["deposit", "instalment", "final"] as const;

/** Returns what `payment` adds to its booking's paid amount. */
export function getNetAmount({ amount, kind, voidedAt }: Payment): number {
  if (voidedAt !== null) return 0;
  return kind === "refund" ? -amount : amount;
}

/** Lists the earliest payment first. It scans the table, so do not call it for each row of a list. */
export function listBookingPayments(payments: Tables["payments"], bookingId: string): Payment[] {
  return [...payments.values()]
    .filter((payment) => payment.bookingId === bookingId)
    .sort(
      (first, second) =>
        Date.parse(first.paidAt) - Date.parse(second.paidAt) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
}

export function sumDeposits(payments: Tables["payments"], bookingId: string): number {
  return listBookingPayments(payments, bookingId)
    .filter((payment) => payment.kind === "deposit")
    .reduce((sum, payment) => sum + getNetAmount(payment), 0);
}
