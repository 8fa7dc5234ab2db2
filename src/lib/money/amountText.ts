import { KURUS_PER_LIRA } from "@/constants/limits";
import type { Language } from "@/lib/api/types";
import { formatAmount } from "@/lib/formatting";

const CURRENCY_PATTERN = /^(₺|tl|try)|([.,]-)?\s?(₺|tl\.?|try|l[iİ]ra)$/gi;
// Kuruş have at most two digits, so three digits after a separator are always a group.
const FRACTION_PATTERN = /[.,]\d{0,2}$/;
const LIRA_PATTERN = /^(\d+|(?!0\D)\d{1,3}([.,'’\s])\d{3}(\2\d{3})*)$/;

/** Reads lira in Turkish or English spelling. Returns kuruş, or null if `text` is no amount. */
export function parseAmount(text: string): number | null {
  const numberText = text.trim().replace(CURRENCY_PATTERN, "").trim();
  const liraText = numberText.replace(FRACTION_PATTERN, "");
  const [decimalSeparator, ...fractionDigits] = numberText.slice(liraText.length);
  if (!LIRA_PATTERN.test(liraText)) return null;
  if (decimalSeparator !== undefined && liraText.includes(decimalSeparator)) return null;
  const lira = Number(liraText.replace(/\D/g, ""));
  return lira * KURUS_PER_LIRA + Number(fractionDigits.join("").padEnd(2, "0"));
}

/** Returns the text of an amount field that holds `amount` kuruş. */
export function formatAmountText(amount: number | null, language: Language): string {
  return amount === null ? "" : formatAmount(amount, language).replace("₺", "");
}
