import { useTranslation } from "react-i18next";

import type { Language } from "@/lib/api/types";
import {
  type DateStyle,
  formatAmount,
  formatDate,
  formatInstant,
  formatInteger,
} from "@/lib/formatting";

export interface Formatters {
  language: Language;
  formatAmount: (amount: number) => string;
  formatInteger: (value: number) => string;
  formatDate: (date: string, style: DateStyle) => string;
  formatInstant: (instant: string, style: DateStyle) => string;
}

function createFormatters(language: Language): Formatters {
  return {
    language,
    formatAmount: (amount) => formatAmount(amount, language),
    formatInteger: (value) => formatInteger(value, language),
    formatDate: (date, style) => formatDate(date, style, language),
    formatInstant: (instant, style) => formatInstant(instant, style, language),
  };
}

const TURKISH_FORMATTERS = createFormatters("tr");
const ENGLISH_FORMATTERS = createFormatters("en");

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return i18n.language === "tr" ? TURKISH_FORMATTERS : ENGLISH_FORMATTERS;
}
