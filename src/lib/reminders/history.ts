import { z } from "zod";

import { readStoredValue } from "@/lib/preferences";
import { getSettingKey } from "@/lib/sync/memberStorage";
import type { KeyValueStorage } from "@/services/types";

const entrySchema = z.object({ id: z.string(), triggerAt: z.number(), endsAt: z.number() });

const historySchema = z.object({
  /** The reminders handed to the system. Those whose `triggerAt` has passed are delivered. */
  entries: z.array(entrySchema),
  isPushAvailable: z.boolean(),
  /** When push last became unavailable, in epoch milliseconds. */
  pushEndedAt: z.number(),
});

export type HistoryEntry = z.infer<typeof entrySchema>;
export type ReminderHistory = z.infer<typeof historySchema>;

export const EMPTY_HISTORY: ReminderHistory = {
  entries: [],
  isPushAvailable: false,
  pushEndedAt: 0,
};

const getHistoryKey = (memberId: string): string => getSettingKey(memberId, "reminderHistory");

export async function readHistory(
  storage: KeyValueStorage,
  memberId: string,
): Promise<ReminderHistory> {
  return (await readStoredValue(storage, getHistoryKey(memberId), historySchema)) ?? EMPTY_HISTORY;
}

export function writeHistory(
  storage: KeyValueStorage,
  memberId: string,
  history: ReminderHistory,
): Promise<void> {
  return storage.setItem(getHistoryKey(memberId), JSON.stringify(history));
}
