import { MINUTE_MS } from "@/constants/time";
import { addDays, getBusinessDate } from "@/lib/dates";

import type { HistoryEntry, ReminderHistory } from "./history";
import type { Reminder } from "./reminders";

// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

const NEAR_TERM_DAY_COUNT = 21;

// A nearer trigger could pass while the schedule is being written, and would then never fire.
const MIN_SCHEDULING_DELAY_MS = MINUTE_MS;

/**
 * "disabled": the server has no relay. "pending": an attempt is running or waits for a connection.
 * "failed": the device got no token or could not send it.
 */
export type PushRegistration = "disabled" | "pending" | "registered" | "failed";

export interface PlanInput {
  reminders: readonly Reminder[];
  history: ReminderHistory;
  pushRegistration: PushRegistration;
  now: number;
}

interface ReminderPlan {
  scheduled: Reminder[];
  immediate: Reminder[];
  /** The input of the next plan. */
  history: ReminderHistory;
}

function updatePushState({ history, pushRegistration, now }: PlanInput): ReminderHistory {
  if (pushRegistration === "registered") return { ...history, isPushAvailable: true };
  if (pushRegistration === "disabled" && history.isPushAvailable) {
    return { ...history, isPushAvailable: false, pushEndedAt: now };
  }
  // After a failed attempt the server still has the token of an earlier one, if any.
  return history;
}

function wasPushed({ kind, booking, triggerAt }: Reminder, pushEndedAt: number): boolean {
  return kind === "option" && Math.max(triggerAt, Date.parse(booking.updatedAt)) <= pushEndedAt;
}

function buildEntry({ id, endsAt }: Reminder, triggerAt: number): HistoryEntry {
  return { id, triggerAt, endsAt };
}

/** Decides which reminders this device schedules or shows at once. It repeats none. */
export function planReminders(input: PlanInput): ReminderPlan {
  const { reminders, pushRegistration, now } = input;
  const history = updatePushState(input);
  const triggerTimes = new Map(history.entries.map(({ id, triggerAt }) => [id, triggerAt]));
  const entries = history.entries.filter((entry) => entry.triggerAt <= now && entry.endsAt >= now);
  const deliveredIds = new Set(entries.map(({ id }) => id));
  const future: Reminder[] = [];
  const immediate: Reminder[] = [];

  for (const reminder of reminders) {
    const { id, kind, triggerAt } = reminder;
    if (deliveredIds.has(id) || (kind === "option" && history.isPushAvailable)) continue;
    const isAlreadyScheduled = triggerTimes.get(id) === triggerAt;
    const mayBePushed = kind === "option" && pushRegistration === "pending";

    if (wasPushed(reminder, history.pushEndedAt)) {
      entries.push(buildEntry(reminder, now));
    } else if (isAlreadyScheduled || triggerAt - now >= MIN_SCHEDULING_DELAY_MS) {
      future.push(reminder);
    } else if (!mayBePushed) {
      immediate.push(reminder);
      entries.push(buildEntry(reminder, now));
    }
  }

  const scheduled = future
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_SCHEDULED_COUNT);
  entries.push(...scheduled.map((reminder) => buildEntry(reminder, reminder.triggerAt)));
  return { scheduled, immediate, history: { ...history, entries } };
}

/** A busy business fills the schedule within days, so later reminders are listed only if needed. */
export function planNearestReminders(
  listReminders: (lastTriggerDate?: string) => Reminder[],
  input: Omit<PlanInput, "reminders">,
): ReminderPlan {
  const lastNearDate = addDays(getBusinessDate(input.now), NEAR_TERM_DAY_COUNT);
  const nearTermPlan = planReminders({ ...input, reminders: listReminders(lastNearDate) });
  if (nearTermPlan.scheduled.length === MAX_SCHEDULED_COUNT) return nearTermPlan;
  return planReminders({ ...input, reminders: listReminders() });
}
