import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";

import { BUSINESS_TIME_ZONE, DAY_MS, HOUR_MS } from "@/constants/time";
import type { Booking, Member } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { getBusinessDate } from "@/lib/dates";
import { listDues } from "@/lib/money/dues";
import type { Tables } from "@/lib/sync/tables";

const REMINDER_TIME_OF_DAY_MS = 9 * HOUR_MS;

// Istanbul has no daylight saving time, and a look-up for each booking would be slow.
const UTC_OFFSET_MS = getTimezoneOffset(BUSINESS_TIME_ZONE, new Date());

export const REMINDER_KINDS = ["option", "payment", "event"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Times are epoch milliseconds. */
export interface Reminder {
  /** Includes the deadline, so a moved booking or an extended option has a new reminder. */
  id: string;
  kind: ReminderKind;
  booking: Booking;
  triggerAt: number;
  /** The option's expiry, or the last millisecond of the event's or payment's day. */
  endsAt: number;
}

function buildDateReminder(
  kind: "event" | "payment",
  booking: Booking,
  date: string,
  leadDays: number,
): Reminder {
  const startOfDay = Date.parse(date) - UTC_OFFSET_MS;
  return {
    id: `${kind}/${booking.id}/${date}`,
    kind,
    booking,
    triggerAt: startOfDay - leadDays * DAY_MS + REMINDER_TIME_OF_DAY_MS,
    endsAt: startOfDay + DAY_MS - 1,
  };
}

function listEventReminders(tables: Tables, leadDays: number, now: number): Reminder[] {
  const today = getBusinessDate(now);
  return [...tables.bookings.values()]
    .filter((booking) => booking.status === "booked" && booking.date >= today)
    .map((booking) => buildDateReminder("event", booking, booking.date, leadDays));
}

function listPaymentReminders(tables: Tables, leadDays: number, now: number): Reminder[] {
  const today = getBusinessDate(now);
  return listDues(tables, now)
    .filter(({ dueDate }) => dueDate >= today)
    .map(({ booking, dueDate }) => buildDateReminder("payment", booking, dueDate, leadDays))
    .filter(({ booking, triggerAt }) => getEffectiveStatus(booking, triggerAt) !== "cancelled");
}

function listOptionReminders(tables: Tables, leadHours: number, now: number): Reminder[] {
  const reminders: Reminder[] = [];
  for (const booking of tables.bookings.values()) {
    if (booking.status !== "option" || booking.optionExpiresAt === null) continue;
    const endsAt = Date.parse(booking.optionExpiresAt);
    if (endsAt <= now) continue;
    const id = `option/${booking.id}/${endsAt}`;
    reminders.push({
      id,
      kind: "option",
      booking,
      triggerAt: endsAt - leadHours * HOUR_MS,
      endsAt,
    });
  }
  return reminders;
}

/** Lists every reminder of `member` whose deadline is still ahead, in no particular order. */
export function listReminders(tables: Tables, member: Member, now: number): Reminder[] {
  const setting = tables.reminderSettings.get(member.id);
  if (!setting) return [];
  return [
    ...listOptionReminders(tables, setting.optionLeadHours, now),
    ...(member.role === "owner" ? listPaymentReminders(tables, setting.paymentLeadDays, now) : []),
    ...listEventReminders(tables, setting.eventLeadDays, now),
  ];
}

/** Lists the reminders whose lead time has begun, nearest deadline first. */
export function listActiveReminders(tables: Tables, member: Member, now: number): Reminder[] {
  return listReminders(tables, member, now)
    .filter((reminder) => reminder.triggerAt <= now)
    .sort((first, second) => first.endsAt - second.endsAt);
}
