import { z } from "zod";

import { describeAmountError, positiveAmountSchema } from "@/lib/money/amountSchemas";
import { INCOMING_PAYMENT_KINDS, PAYMENT_METHODS } from "@/lib/money/payments";
import { buildErrorOption } from "@/lib/validation";

const paymentFieldsSchema = z.object({
  amount: positiveAmountSchema,
  /** Null until the user chooses, so that the kind follows the amount. */
  kind: z.enum([...INCOMING_PAYMENT_KINDS, "refund"]).nullable(),
  method: z.enum(PAYMENT_METHODS),
  paidAt: z.string(),
  nextDueDate: z.string().nullable(),
});

type PaymentSchema = typeof paymentFieldsSchema;
export type PaymentInput = z.input<PaymentSchema>;
export type PaymentOutput = z.output<PaymentSchema>;

interface PaymentLimits {
  isRefund: boolean;
  maxAmount: number;
  today: string;
}

export function buildPaymentSchema({ isRefund, maxAmount, today }: PaymentLimits): PaymentSchema {
  return paymentFieldsSchema
    .refine(({ paidAt }) => paidAt <= today, {
      path: ["paidAt"],
      ...buildErrorOption("date_in_future"),
    })
    .superRefine(({ amount }, context) => {
      if (amount <= maxAmount) return;
      const message = describeAmountError(
        isRefund ? "overPaid" : "overBalance",
        amount - maxAmount,
      );
      context.addIssue({ code: "custom", path: ["amount"], message });
    });
}
