import type { HallClosure, Language } from "@/lib/api/types";
import { type DateStyle, formatDate } from "@/lib/formatting";
import { getMonth, getYear } from "@/lib/months";
import { compareKeys } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

/** Lists current and coming closures, nearest first, then past ones, latest first. */
export function listClosures(closures: Tables["hallClosures"], today: string): HallClosure[] {
  const sortedClosures = [...closures.values()].sort((first, second) =>
    compareKeys(first.dateFrom, second.dateFrom),
  );
  return [
    ...sortedClosures.filter((closure) => closure.dateTo >= today),
    ...sortedClosures.filter((closure) => closure.dateTo < today).reverse(),
  ];
}

/** Formats the closed days without repeating a month or year, such as "14 – 16 June 2027". */
export function formatClosurePeriod({ dateFrom, dateTo }: HallClosure, language: Language): string {
  const lastDay = formatDate(dateTo, "date", language);
  if (dateFrom === dateTo) return lastDay;
  return `${formatDate(dateFrom, getFirstDayStyle(dateFrom, dateTo), language)} – ${lastDay}`;
}

function getFirstDayStyle(dateFrom: string, dateTo: string): DateStyle {
  if (getMonth(dateFrom) === getMonth(dateTo)) return "day";
  return getYear(dateFrom) === getYear(dateTo) ? "dayMonth" : "date";
}
