import { addDays, countDaysBetween } from "@/lib/dates";
import type { DateRange } from "@/lib/months";

const MAX_RANGE_DAYS = 365;

export function getLatestRangeEnd(dateFrom: string): string {
  return addDays(dateFrom, MAX_RANGE_DAYS);
}

/** Keeps the end of `range` if it is valid for `dateFrom`, and otherwise keeps its length. */
export function moveRangeStart(range: DateRange, dateFrom: string): DateRange {
  const { dateTo } = range;
  if (dateFrom <= dateTo && dateTo <= getLatestRangeEnd(dateFrom)) return { dateFrom, dateTo };
  return { dateFrom, dateTo: addDays(dateFrom, countDaysBetween(range.dateFrom, dateTo)) };
}
