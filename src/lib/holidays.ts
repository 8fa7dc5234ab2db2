import { z } from "zod";

import type { KeyValueStorage } from "@/services/types";

import { type ApiClient, readBody } from "./api/apiClient";
import type { Language } from "./api/types";
import { addDays } from "./dates";
import { type DateRange, listDates } from "./months";
import { readStoredValue } from "./preferences";

/** Holiday names by date. */
export type Holidays = Partial<Record<string, string>>;

export interface HolidayPeriod extends DateRange {
  name: string;
}

const holidaysSchema = z.record(z.string(), z.string());

function getStorageKey(language: Language): string {
  return `holidays/${language}`;
}

export function readCachedHolidays(
  storage: KeyValueStorage,
  language: Language,
): Promise<Holidays | null> {
  return readStoredValue(storage, getStorageKey(language), holidaysSchema);
}

/** Fetches the holidays and replaces the device's copy for `language`. */
export async function refreshHolidays(
  apiClient: ApiClient,
  storage: KeyValueStorage,
  language: Language,
): Promise<Holidays> {
  const { items } = await readBody(apiClient.GET("/holidays", { params: { query: { language } } }));
  const holidays = Object.fromEntries(items.map(({ date, name }) => [date, name]));
  await storage.setItem(getStorageKey(language), JSON.stringify(holidays));
  return holidays;
}

/** Lists the holidays in `range`, with consecutive days of the same name as one period. */
export function listHolidayPeriods(holidays: Holidays, range: DateRange): HolidayPeriod[] {
  const periods: HolidayPeriod[] = [];
  for (const date of listDates(range)) {
    const name = holidays[date];
    if (name === undefined) continue;
    const lastPeriod = periods.at(-1);
    if (lastPeriod && holidays[addDays(date, -1)] === name) lastPeriod.dateTo = date;
    else periods.push({ name, dateFrom: date, dateTo: date });
  }
  return periods;
}
