import type { Payment } from "@/lib/api/types";

import type { PaymentKind } from "./payments";
import type { MoneySummary } from "./summary";

type Balance = Pick<MoneySummary, "paidAmount" | "balance">;
type VoidRefusal = "alreadyVoided" | "belowZero" | "aboveTotal";

export function suggestPaymentKind(amount: number, { paidAmount, balance }: Balance): PaymentKind {
  if (amount === balance) return "final";
  return paidAmount === 0 ? "deposit" : "instalment";
}

/** Repeats the server's bounds: a void leaves the paid amount between 0 and the total. */
export function findVoidRefusal(
  payment: Payment,
  { paidAmount, balance }: Balance,
): VoidRefusal | null {
  if (payment.voidedAt !== null) return "alreadyVoided";
  if (payment.kind === "refund") return payment.amount > (balance ?? 0) ? "aboveTotal" : null;
  return payment.amount > paidAmount ? "belowZero" : null;
}
