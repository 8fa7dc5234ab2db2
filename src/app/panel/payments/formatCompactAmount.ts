import { KURUS_PER_LIRA } from "@/constants/limits";
import { i18n } from "@/i18n";
import type { Language } from "@/lib/api/types";
import { NUMBER_SEPARATORS } from "@/lib/formatting";

/** Abbreviates `amount` kuruş as "850K" or "1.6M". Hermes has no compact notation on iOS. */
export function formatCompactAmount(amount: number, language: Language): string {
  const t = i18n.getFixedT(language);
  const lira = Math.round(amount / KURUS_PER_LIRA);
  if (lira < 1_000) return String(lira);
  const thousands = Math.round(lira / 1_000);
  if (thousands < 1_000) return t("payments.overview.thousands", { value: thousands });
  const millions = (lira / 1_000_000).toFixed(thousands < 10_000 ? 1 : 0);
  const value = millions.replace(".", NUMBER_SEPARATORS[language].decimal);
  return t("payments.overview.millions", { value });
}
