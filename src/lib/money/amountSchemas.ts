import { z } from "zod";

import { MAX_AMOUNT } from "@/constants/limits";
import { getCurrentLanguage, i18n } from "@/i18n";
import type { payments } from "@/i18n/en/payments";
import { formatAmount } from "@/lib/formatting";

import { parseAmount } from "./amountText";

export function describeAmountError(code: keyof typeof payments.errors, amount = 0): string {
  return i18n.t(`payments.errors.${code}`, { amount: formatAmount(amount, getCurrentLanguage()) });
}

/** Reads an amount field as kuruş, or as null if it is empty. */
export const optionalAmountSchema = z
  .string()
  .trim()
  .refine((text) => text === "" || parseAmount(text) !== null, {
    error: () => describeAmountError("invalid"),
    abort: true,
  })
  .transform(parseAmount)
  .refine((amount) => amount === null || amount <= MAX_AMOUNT, {
    error: () => describeAmountError("tooLarge", MAX_AMOUNT),
    abort: true,
  });

const requiredOption = { error: () => describeAmountError("required") };

export const positiveAmountSchema = optionalAmountSchema.pipe(
  z.number(requiredOption).min(1, requiredOption),
);
