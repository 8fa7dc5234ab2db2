import { DAY_MS, HOUR_MS } from "@/constants/time";
import type { Booking, Member } from "@/lib/api/types";
import { getEffectiveStatus, listOptions } from "@/lib/bookings/status";
import { addDays, getBusinessDate, getStartOfDayMs } from "@/lib/dates";
import { selectDues } from "@/lib/money/dues";
import type { Tables } from "@/lib/sync/tables";

const REMINDER_TIME_OF_DAY_MS = 9 * HOUR_MS;

/** In order of urgency: options and payments need a call to the client. */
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

interface ReminderQuery {
  tables: Tables;
  member: Member;
  now: number;
  lastTriggerDate?: string;
}

function buildDateReminder(
  kind: "event" | "payment",
  booking: Booking,
  date: string,
  leadDays: number,
): Reminder {
  const startOfDay = getStartOfDayMs(date);
  return {
    id: `${kind}/${booking.id}/${date}`,
    kind,
    booking,
    triggerAt: startOfDay - leadDays * DAY_MS + REMINDER_TIME_OF_DAY_MS,
    endsAt: startOfDay + DAY_MS - 1,
  };
}

/** Selects the dates from today on whose reminder triggers by `lastTriggerDate`, if given. */
function createDateFilter(
  { now, lastTriggerDate }: ReminderQuery,
  leadDays: number,
): (date: string) => boolean {
  const today = getBusinessDate(now);
  if (lastTriggerDate === undefined) return (date) => date >= today;
  const lastDate = addDays(lastTriggerDate, leadDays);
  return (date) => date >= today && date <= lastDate;
}

function listEventReminders(query: ReminderQuery, leadDays: number): Reminder[] {
  const isSelected = createDateFilter(query, leadDays);
  return [...query.tables.bookings.values()]
    .filter((booking) => booking.status === "booked" && isSelected(booking.date))
    .map((booking) => buildDateReminder("event", booking, booking.date, leadDays));
}

function listPaymentReminders(query: ReminderQuery, leadDays: number): Reminder[] {
  if (query.member.role !== "owner") return [];
  return selectDues(query.tables, query.now, createDateFilter(query, leadDays))
    .map(({ booking, dueDate }) => buildDateReminder("payment", booking, dueDate, leadDays))
    .filter(({ booking, triggerAt }) => getEffectiveStatus(booking, triggerAt) !== "cancelled");
}

function listOptionReminders({ tables, now }: ReminderQuery, leadHours: number): Reminder[] {
  const reminders: Reminder[] = [];
  for (const booking of listOptions(tables.bookings)) {
    if (booking.optionExpiresAt === null) continue;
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

/**
 * Lists the reminders of `member` whose deadline is still ahead, in no particular order.
 * Those that trigger after `lastTriggerDate` are left out.
 */
export function listReminders(
  tables: Tables,
  member: Member,
  now: number,
  lastTriggerDate?: string,
): Reminder[] {
  const query = { tables, member, now, lastTriggerDate };
  const setting = tables.reminderSettings.get(member.id);
  if (!setting) return [];
  const reminders = [
    ...listOptionReminders(query, setting.optionLeadHours),
    ...listPaymentReminders(query, setting.paymentLeadDays),
    ...listEventReminders(query, setting.eventLeadDays),
  ];
  if (lastTriggerDate === undefined) return reminders;
  const triggerLimit = getStartOfDayMs(lastTriggerDate) + DAY_MS;
  return reminders.filter((reminder) => reminder.triggerAt < triggerLimit);
}

/** Lists the reminders whose lead time has begun, by kind and then by deadline. */
export function listActiveReminders(tables: Tables, member: Member, now: number): Reminder[] {
  const reminders = listReminders(tables, member, now, getBusinessDate(now))
    .filter((reminder) => reminder.triggerAt <= now)
    .sort((first, second) => first.endsAt - second.endsAt);
  return REMINDER_KINDS.flatMap((kind) => reminders.filter((reminder) => reminder.kind === kind));
}
