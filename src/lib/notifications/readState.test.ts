import fc from "fast-check";

import { MINUTE_MS } from "@/constants/time";
import type { Notification } from "@/lib/api/types";
import { applyPendingChanges } from "@/lib/sync/applyPendingChanges";
import { buildNotification, buildPendingChange, buildTables, NOW } from "@test/records";

import { buildReadChanges, listUnreadNotifications } from "./readState";

const getInstant = (minute: number) => new Date(NOW + minute * MINUTE_MS).toISOString();

function buildNotificationAt(minute: number, overrides: Partial<Notification> = {}) {
  const createdAt = getInstant(minute);
  return buildNotification({ createdAt, updatedAt: createdAt, ...overrides });
}

const buildTable = (notifications: Notification[]) => buildTables({ notifications }).notifications;

it("counts only the notifications after the newest read one as unread", () => {
  const later = buildNotificationAt(3);
  const table = buildTable([
    buildNotificationAt(1),
    buildNotificationAt(2, { isRead: true }),
    later,
  ]);

  expect(listUnreadNotifications(table)).toEqual([later]);
});

it("counts an earlier notification as unread when the server reuses it", () => {
  const reused = buildNotificationAt(1, { updatedAt: getInstant(3) });
  const table = buildTable([reused, buildNotificationAt(2, { isRead: true })]);

  expect(listUnreadNotifications(table)).toEqual([reused]);
});

it("marks 300 notifications as read with one change", () => {
  const table = buildTable(Array.from({ length: 300 }, (_, minute) => buildNotificationAt(minute)));

  expect(buildReadChanges(table)).toHaveLength(1);
});

it("leaves nothing unread after its changes", () => {
  const notificationArbitrary = fc
    .tuple(fc.nat(5), fc.nat(2), fc.boolean())
    .map(([minute, updateDelay, isRead]) =>
      buildNotificationAt(minute, { updatedAt: getInstant(minute + updateDelay), isRead }),
    );

  fc.assert(
    fc.property(fc.array(notificationArbitrary), (notifications) => {
      const tables = buildTables({ notifications });
      const queue = buildReadChanges(tables.notifications).map((change) =>
        buildPendingChange(change),
      );

      expect(listUnreadNotifications(applyPendingChanges(tables, queue).notifications)).toEqual([]);
    }),
    { seed: 1 },
  );
});
