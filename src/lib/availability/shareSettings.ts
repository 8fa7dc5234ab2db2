import { z } from "zod";

import { addDays } from "@/lib/dates";
import type { DateRange } from "@/lib/months";

import { EMPTY_SLOT_FILTER } from "./search";

export const SHARE_DAY_COUNTS = [30, 90, 180] as const;
const DEFAULT_RANGE = { dayCount: 90 } as const;

export const shareSettingsSchema = z.object({
  hallId: z.string().nullable(),
  /** The hall that the Calendar showed when `hallId` was chosen. */
  calendarHallId: z.string().nullable(),
  range: z.union([
    z.object({ dayCount: z.literal(SHARE_DAY_COUNTS) }),
    z.object({ dateFrom: z.iso.date(), dateTo: z.iso.date() }),
  ]),
  filter: z.object({ weekdays: z.array(z.number()), session: z.enum(["any", "day", "evening"]) }),
});

export type ShareSettings = z.infer<typeof shareSettingsSchema>;

/**
 * Returns the settings that the sheet opens with. The stored hall applies until the Calendar shows
 * another one, and a stored range until it has passed.
 */
export function restoreShareSettings(
  stored: ShareSettings | null,
  calendarHallId: string | null,
  today: string,
): ShareSettings {
  const defaults = {
    hallId: calendarHallId,
    calendarHallId,
    range: DEFAULT_RANGE,
    filter: EMPTY_SLOT_FILTER,
  };
  if (stored === null) return defaults;
  const hasRangePassed = getShareRange(stored.range, today).dateTo < today;
  return {
    calendarHallId,
    hallId: stored.calendarHallId === calendarHallId ? stored.hallId : defaults.hallId,
    range: hasRangePassed ? defaults.range : stored.range,
    filter: stored.filter,
  };
}

/** A count of days includes `today`. */
export function getShareRange(range: ShareSettings["range"], today: string): DateRange {
  if ("dayCount" in range) return { dateFrom: today, dateTo: addDays(today, range.dayCount - 1) };
  return range;
}
