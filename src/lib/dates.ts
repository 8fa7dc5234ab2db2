/** Calendar dates are strings such as "2027-07-03", which compare and sort as text. */

import { addYears } from "date-fns/addYears";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";

import { MAX_YEARS_AHEAD } from "@/constants/limits";
import { BUSINESS_TIME_ZONE, DAY_MS, MINUTE_MS } from "@/constants/time";

// Istanbul has no daylight saving time, and each look-up through `Intl` is slow.
const UTC_OFFSET_MS = getTimezoneOffset(BUSINESS_TIME_ZONE, new Date());

/** Returns Istanbul's wall clock at `instant` as "2027-07-03T19:30". */
function getBusinessDateTime(instant: number | string): string {
  return new Date(new Date(instant).getTime() + UTC_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns the date in Istanbul at `instant`, whatever the device's time zone. */
export function getBusinessDate(instant: number | string): string {
  return getBusinessDateTime(instant).slice(0, 10);
}

/** Returns the time in Istanbul at `instant`, such as "19:30". */
export function getBusinessTime(instant: number | string): string {
  return getBusinessDateTime(instant).slice(11);
}

/** Returns 00:00 in Istanbul on `date`, in epoch milliseconds. */
export function getStartOfDayMs(date: string): number {
  return Date.parse(date) - UTC_OFFSET_MS;
}

/** Returns the instant of 23:59 in Istanbul on `date`. */
export function getEndOfDay(date: string): string {
  return new Date(getStartOfDayMs(date) + DAY_MS - MINUTE_MS).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(dateFrom: string, dateTo: string): number {
  return (Date.parse(dateTo) - Date.parse(dateFrom)) / DAY_MS;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getLatestEventDate(today: string): string {
  return lightFormat(addYears(parseISO(today), MAX_YEARS_AHEAD), "yyyy-MM-dd");
}
