import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";
import type { NotificationTriggerInput } from "expo-notifications";

import type { LocalNotification, ScheduledNotification } from "./types";

/** Must equal `defaultChannel` in app.config.ts, which pushes use. */
export const CHANNEL_ID = "reminders";

// iOS truncates a trigger to whole seconds, and throws unless the result is in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

let lastReplacement: Promise<unknown> = Promise.resolve();

async function scheduleNotification(
  { id, title, body, data }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data, sound: true };
  await scheduleNotificationAsync({ identifier: id, content, trigger });
}

async function cancelScheduledExcept(retainedIds: ReadonlySet<string>): Promise<void> {
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!retainedIds.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
}

/**
 * Scheduling an existing id replaces that notification. Cancelling everything first would lose
 * reminders if the system suspended the app before the loop ends.
 */
async function writeSchedule(notifications: readonly ScheduledNotification[]): Promise<void> {
  await cancelScheduledExcept(new Set(notifications.map(({ id }) => id)));
  for (const notification of notifications) {
    if (notification.triggerAt.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) continue;
    await scheduleNotification(notification, {
      type: SchedulableTriggerInputTypes.DATE,
      date: notification.triggerAt,
      channelId: CHANNEL_ID,
    });
  }
}

export function presentNow(notification: LocalNotification): Promise<void> {
  return scheduleNotification(notification, { channelId: CHANNEL_ID });
}

/** Calls run one at a time: interleaved ones would leave notifications of both lists scheduled. */
export function replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void> {
  const replacement = lastReplacement.then(() => writeSchedule(notifications));
  // The caller receives the rejection; later calls must still run.
  lastReplacement = replacement.catch(() => undefined);
  return replacement;
}
