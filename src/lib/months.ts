/** Months are strings such as "2027-07", which compare and sort as text. */

import { addDays, countDaysBetween, getLatestEventDate, getWeekday } from "./dates";

export const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;

/** Both ends are inclusive. */
export interface DateRange {
  dateFrom: string;
  dateTo: string;
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: string): string {
  return dateOrMonth.slice(0, 4);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Returns the last month in which an event can be booked. */
export function getLatestMonth(today: string): string {
  return getMonth(getLatestEventDate(today));
}

export function getMonthRange(month: string): DateRange {
  return { dateFrom: `${month}-01`, dateTo: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns no dates if `dateTo` is before `dateFrom`. */
export function listDates({ dateFrom, dateTo }: DateRange): string[] {
  const dayCount = Math.max(0, countDaysBetween(dateFrom, dateTo) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(dateFrom, index));
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = addDays(date, 1 - getWeekday(date));
  return listDates({ dateFrom: monday, dateTo: addDays(monday, DAYS_PER_WEEK - 1) });
}

/** Lists the whole weeks that cover `month`, including their dates in the adjacent months. */
export function listMonthWeeks(month: string): string[][] {
  return listDates(getMonthRange(month))
    .filter((date, index) => index === 0 || getWeekday(date) === 1)
    .map(listWeekDates);
}
