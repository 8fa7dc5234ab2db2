import { useToday } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { buildMoneyChanges, buildPaymentChange } from "@/lib/money/changes";
import type { Change } from "@/lib/sync/changes";

import {
  buildRefundSchema,
  getRefundAmount,
  type RefundInput,
  type RefundOutput,
  type RefundSchema,
} from "./refundForm";
import { useMoneySummary } from "./useMoneySummary";

interface RefundForm {
  schema: RefundSchema;
  defaultValue: RefundInput;
  buildChanges: (refund: RefundOutput) => Change[];
}

/** Connects `RefundFields` to the form that cancels a booking. */
export function useRefundForm(bookingId: string): RefundForm {
  const { device } = useServices();
  const today = useToday();
  const { paidAmount } = useMoneySummary(bookingId);

  function buildChanges(refund: RefundOutput): Change[] {
    if (paidAmount <= 0) return [];
    const amount = getRefundAmount(refund, paidAmount);
    const decisionChanges = buildMoneyChanges(bookingId, { isRefundDecided: true });
    if (amount === 0) return decisionChanges;
    const refundChange = buildPaymentChange(device.generateId(), {
      bookingId,
      amount,
      paidAt: today,
      kind: "refund",
      method: refund.method,
    });
    return [refundChange, ...decisionChanges];
  }

  return {
    schema: buildRefundSchema(paidAmount),
    defaultValue: { choice: "undecided", amount: "", method: "cash" },
    buildChanges,
  };
}
