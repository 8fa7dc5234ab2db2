import {
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";
import type { NotificationTriggerInput } from "expo-notifications";

import type { LocalNotification, ScheduledNotification } from "./types";

/** Must equal `defaultChannel` in app.config.ts, which pushes use. */
export const CHANNEL_ID = "reminders";

let lastReplacement: Promise<unknown> = Promise.resolve();

async function scheduleNotification(
  { id, title, body, data }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data, sound: true };
  await scheduleNotificationAsync({ identifier: id, content, trigger });
}

async function writeSchedule(notifications: readonly ScheduledNotification[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  for (const notification of notifications) {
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
