/** Calendar dates are strings such as "2027-07-03", which compare and sort as text. */

import { addYears } from "date-fns/addYears";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";

import { MAX_YEARS_AHEAD } from "@/constants/limits";
import { BUSINESS_TIME_ZONE, DAY_MS } from "@/constants/time";

/** Returns Istanbul's wall clock at `instant` as "2027-07-03T19:30". */
function getBusinessDateTime(instant: number | string): string {
  const date = new Date(instant);
  const offsetMs = getTimezoneOffset(BUSINESS_TIME_ZONE, date);
  return new Date(date.getTime() + offsetMs).toISOString().slice(0, 16);
}

/** Returns the date in Istanbul at `instant`, whatever the device's time zone. */
export function getBusinessDate(instant: number | string): string {
  return getBusinessDateTime(instant).slice(0, 10);
}

/** Returns the time in Istanbul at `instant`, such as "19:30". */
export function getBusinessTime(instant: number | string): string {
  return getBusinessDateTime(instant).slice(11);
}

/** Returns the instant of 23:59 in Istanbul on `date`. */
export function getEndOfDay(date: string): string {
  return fromZonedTime(`${date}T23:59:00`, BUSINESS_TIME_ZONE).toISOString();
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
