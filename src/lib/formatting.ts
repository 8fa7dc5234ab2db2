import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { parseISO } from "date-fns/parseISO";

import { KURUS_PER_LIRA } from "@/constants/limits";

import type { Language } from "./api/types";
import { getBusinessDate, getBusinessTime } from "./dates";

const DATE_LOCALES = { en: enGB, tr };

const DATE_PATTERNS = {
  day: "d",
  weekday: "EEEE",
  shortWeekday: "EEE",
  month: "LLLL",
  shortMonth: "LLL",
  monthYear: "LLLL yyyy",
  dayMonth: "d MMMM",
  shortDayMonth: "d MMM",
  date: "d MMMM yyyy",
  shortDate: "d MMM yyyy",
  weekdayDayMonth: { en: "EEEE, d MMMM", tr: "d MMMM EEEE" },
  weekdayDate: { en: "EEEE, d MMMM yyyy", tr: "d MMMM yyyy EEEE" },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export const NUMBER_SEPARATORS = {
  en: { group: ",", decimal: "." },
  tr: { group: ".", decimal: "," },
};

export function formatDate(date: string, style: DateStyle, language: Language): string {
  const patterns = DATE_PATTERNS[style];
  const pattern = typeof patterns === "string" ? patterns : patterns[language];
  // date-fns abbreviates Cumartesi as "Cts"; Turkish calendars print "Cmt".
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[language] }).replace("Cts", "Cmt");
}

/** Formats `instant` as Istanbul's date and time, such as "11 June, 23:59". */
export function formatInstant(instant: string, style: DateStyle, language: Language): string {
  return `${formatDate(getBusinessDate(instant), style, language)}, ${getBusinessTime(instant)}`;
}

export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, NUMBER_SEPARATORS[language].group);
}

/** Formats `amount`, given in kuruş, as lira. Whole amounts have no fraction digits. */
export function formatAmount(amount: number, language: Language): string {
  if (amount < 0) return `−${formatAmount(-amount, language)}`;
  const lira = formatInteger(Math.floor(amount / KURUS_PER_LIRA), language);
  const kurus = amount % KURUS_PER_LIRA;
  if (kurus === 0) return `₺${lira}`;
  return `₺${lira}${NUMBER_SEPARATORS[language].decimal}${String(kurus).padStart(2, "0")}`;
}
