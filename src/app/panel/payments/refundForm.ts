import { z } from "zod";

import { i18n } from "@/i18n";
import { describeAmountError, positiveAmountSchema } from "@/lib/money/amountSchemas";
import { parseAmount } from "@/lib/money/amountText";
import { PAYMENT_METHODS } from "@/lib/money/payments";

export const REFUND_CHOICES = ["nothing", "part", "all"] as const;

const refundFieldsSchema = z.object({
  choice: z.enum(["undecided", ...REFUND_CHOICES]),
  /** Read only when `choice` is "part". */
  amount: z.string(),
  method: z.enum(PAYMENT_METHODS),
});

export type RefundSchema = typeof refundFieldsSchema;
export type RefundInput = z.input<RefundSchema>;
export type RefundOutput = z.output<RefundSchema>;

export function getRefundAmount({ choice, amount }: RefundInput, paidAmount: number): number {
  if (choice === "all") return paidAmount;
  return choice === "part" ? (parseAmount(amount) ?? 0) : 0;
}

function findAmountError(text: string, paidAmount: number): string | undefined {
  const { data: amount, error } = positiveAmountSchema.safeParse(text);
  if (error) return error.issues[0]?.message;
  return amount > paidAmount ? describeAmountError("overPaid", amount - paidAmount) : undefined;
}

export function buildRefundSchema(paidAmount: number): RefundSchema {
  if (paidAmount <= 0) return refundFieldsSchema;
  return refundFieldsSchema
    .refine(({ choice }) => choice !== "undecided", {
      path: ["choice"],
      error: () => i18n.t("payments.refund.choiceRequired"),
    })
    .superRefine(({ choice, amount }, context) => {
      const message = choice === "part" ? findAmountError(amount, paidAmount) : undefined;
      if (message !== undefined) context.addIssue({ code: "custom", path: ["amount"], message });
    });
}
