/**
 * The list shows all notifications at once, so a read one also covers every earlier one.
 * One queued change therefore clears any number of them, on all of the member's devices.
 */

import type { Notification } from "@/lib/api/types";
import { memoizeByIdentity } from "@/lib/collections";
import type { Change } from "@/lib/sync/changes";
import type { Tables } from "@/lib/sync/tables";

/** Lists the notifications, newest first. */
export const listNotifications = memoizeByIdentity((notifications: Tables["notifications"]) =>
  [...notifications.values()]
    .map((notification) => ({ notification, time: Date.parse(notification.createdAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ notification }) => notification),
);

/** Compares `updatedAt`, because the server reuses a notification when a client chooses again. */
function isCoveredBy(notification: Notification, readNotification: Notification): boolean {
  return Date.parse(notification.updatedAt) <= Date.parse(readNotification.createdAt);
}

/** Lists the unread notifications, newest first. */
export const listUnreadNotifications = memoizeByIdentity((table: Tables["notifications"]) => {
  const notifications = listNotifications(table);
  const newestRead = notifications.find(({ isRead }) => isRead);
  return notifications.filter(
    (notification) =>
      !notification.isRead && !(newestRead && isCoveredBy(notification, newestRead)),
  );
});

/** Returns the fewest changes after which no notification is unread. */
export function buildReadChanges(table: Tables["notifications"]): Change[] {
  const [newest, ...earlier] = listUnreadNotifications(table);
  if (!newest) return [];
  const uncovered = earlier.filter((notification) => !isCoveredBy(notification, newest));
  return [newest, ...uncovered].map(({ id }) => ({
    entity: "notifications",
    op: "update",
    recordId: id,
    payload: { isRead: true },
  }));
}
