/** What a reminder says. A lock screen shows it, so it never holds an amount. */

import { describeSlot } from "@/app/panel/halls/describeSlot";
import { i18n } from "@/i18n";
import type { EventType } from "@/lib/api/types";
import { countDaysBetween, getBusinessDate, getBusinessTime } from "@/lib/dates";
import { type Reminder, REMINDER_KINDS } from "@/lib/reminders/reminders";
import type { Tables } from "@/lib/sync/tables";
import { joinDetails } from "@/lib/text";
import type { LocalNotification } from "@/services/types";

function describeDayOffset(dayCount: number): string {
  if (dayCount === 0) return i18n.t("notifications.when.today");
  if (dayCount === 1) return i18n.t("notifications.when.tomorrow");
  return i18n.t("notifications.when.later", { dayCount });
}

function describeEventType(eventType: EventType): string {
  if (eventType === "other") return i18n.t("notifications.otherEvent");
  return i18n.t(`common.eventType.${eventType}`);
}

/** Returns a line such as "Wedding in 2 days", as read on `date`. */
export function describeDeadline({ kind, booking, endsAt }: Reminder, date: string): string {
  return i18n.t(`notifications.deadline.${kind}`, {
    eventType: describeEventType(booking.eventType),
    when: describeDayOffset(countDaysBetween(date, getBusinessDate(endsAt))),
    time: getBusinessTime(endsAt),
  });
}

/** Returns a line such as "1 option · 2 events". */
export function describeReminderCounts(reminders: readonly Reminder[]): string {
  return joinDetails(
    REMINDER_KINDS.map((kind) => {
      const count = reminders.filter((reminder) => reminder.kind === kind).length;
      return count > 0 && i18n.t(`notifications.kindCount.${kind}`, { count });
    }),
  );
}

export function buildReminderNotification(
  reminder: Reminder,
  tables: Tables,
  deliveryTime: number,
): LocalNotification {
  const { id, booking } = reminder;
  return {
    id,
    title: describeDeadline(reminder, getBusinessDate(deliveryTime)),
    body: joinDetails([tables.clients.get(booking.clientId)?.name, describeSlot(booking, tables)]),
    data: { bookingId: booking.id },
  };
}

export function buildSummaryNotification(reminders: readonly Reminder[]): LocalNotification {
  return {
    id: "summary",
    title: i18n.t("notifications.reminderCount", { count: reminders.length }),
    body: describeReminderCounts(reminders),
    data: {},
  };
}
