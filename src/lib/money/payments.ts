import type { Payment, Schemas } from "@/lib/api/types";

export type PaymentKind = Schemas["PaymentKind"];
export type PaymentMethod = Schemas["PaymentMethod"];

export const PAYMENT_METHODS = ["cash", "card", "transfer"] as const;
export const INCOMING_PAYMENT_KINDS = ["deposit", "instalment", "final"] as const;

/** Returns what `payment` adds to its booking's paid amount. */
export function getNetAmount({ amount, kind, voidedAt }: Payment): number {
  if (voidedAt !== null) return 0;
  return kind === "refund" ? -amount : amount;
}

export function sumNetAmounts(payments: readonly Payment[]): number {
  return payments.reduce((sum, payment) => sum + getNetAmount(payment), 0);
}

export function sortPayments(payments: readonly Payment[]): Payment[] {
  return [...payments].sort(
    (first, second) =>
      Date.parse(first.paidAt) - Date.parse(second.paidAt) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
