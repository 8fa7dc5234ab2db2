import { z } from "zod";

import { describeAmountError, optionalAmountSchema } from "@/lib/money/amountSchemas";
import { PAYMENT_METHODS } from "@/lib/money/payments";
import type { MoneySummary } from "@/lib/money/summary";

const priceFieldsSchema = z.object({
  totalAmount: optionalAmountSchema,
  /** Whether the total follows the package and guest count. Typing a total ends that. */
  isTotalAutomatic: z.boolean(),
  /** A deposit to record. It stays empty on a booking that already has one. */
  depositAmount: optionalAmountSchema,
  depositId: z.string(),
  depositMethod: z.enum(PAYMENT_METHODS),
  nextDueDate: z.string().nullable(),
});

export type PriceSchema = typeof priceFieldsSchema;
export type PriceInput = z.input<PriceSchema>;
export type PriceOutput = z.output<PriceSchema>;

export function buildPriceSchema(
  { totalAmount: savedTotal, paidAmount }: MoneySummary,
  initialTotal: number | null,
): PriceSchema {
  return priceFieldsSchema.superRefine(({ totalAmount: typedTotal, depositAmount }, context) => {
    function addIssue(field: keyof PriceInput, message: string): void {
      context.addIssue({ code: "custom", path: [field], message });
    }

    // An unchanged total is not sent, and another phone may have changed the saved one since.
    const totalAmount = typedTotal === initialTotal ? savedTotal : typedTotal;
    const balance = (totalAmount ?? 0) - paidAmount;
    const excessAmount = (depositAmount ?? 0) - balance;
    if (balance < 0) {
      addIssue("totalAmount", describeAmountError("belowPaid", paidAmount));
    } else if (excessAmount > 0 && totalAmount === null) {
      addIssue("totalAmount", describeAmountError("totalRequired"));
    } else if (excessAmount > 0) {
      addIssue("depositAmount", describeAmountError("overBalance", excessAmount));
    }
  });
}
