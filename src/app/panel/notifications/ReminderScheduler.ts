import type { Member } from "@/lib/api/types";
import { readHistory, writeHistory } from "@/lib/reminders/history";
import { planNearestReminders, type PushRegistration } from "@/lib/reminders/plan";
import { listReminders, type Reminder } from "@/lib/reminders/reminders";
import type { Tables } from "@/lib/sync/tables";
import type { LocalNotification, Services } from "@/services/types";

import { buildReminderNotification, buildSummaryNotification } from "./reminderTexts";

/** More reminders at once, as after a first sync or an import, become one summary. */
const MAX_IMMEDIATE_COUNT = 3;

interface ScheduleInput {
  tables: Tables;
  member: Member;
  hasPermission: boolean;
  pushRegistration: PushRegistration;
  /** The server's time minus the device's. The system fires triggers by the device's clock. */
  clockOffsetMs: number;
}

function buildImmediateNotifications(
  reminders: readonly Reminder[],
  tables: Tables,
  now: number,
): LocalNotification[] {
  if (reminders.length > MAX_IMMEDIATE_COUNT) return [buildSummaryNotification(reminders)];
  return reminders.map((reminder) => buildReminderNotification(reminder, tables, now));
}

/** Keeps the system's scheduled notifications equal to the plan. */
export class ReminderScheduler {
  private lastRebuild: Promise<void> = Promise.resolve();
  private scheduleJson: string | null = null;
  private isStarted = false;

  constructor(private readonly services: Pick<Services, "notifications" | "storage">) {}

  start(): void {
    this.isStarted = true;
  }

  /** Also ends a rebuild in progress, which would otherwise schedule reminders after a sign-out. */
  stop(): void {
    this.isStarted = false;
  }

  /** Rebuilds run one at a time and never reject. The next one repairs a failed one. */
  rebuildSchedule(input: ScheduleInput): Promise<void> {
    this.lastRebuild = this.lastRebuild
      .then(() => this.applyPlan(input))
      .catch(() => {
        this.scheduleJson = null;
      });
    return this.lastRebuild;
  }

  private async applyPlan(input: ScheduleInput): Promise<void> {
    const { notifications, storage } = this.services;
    const { tables, member, hasPermission, pushRegistration, clockOffsetMs } = input;
    const history = await readHistory(storage, member.id);
    const now = Date.now() + clockOffsetMs;
    const plan = planNearestReminders(
      (lastTriggerDate) =>
        hasPermission ? listReminders(tables, member, now, lastTriggerDate) : [],
      { history, pushRegistration, now },
    );

    this.throwIfStopped();
    await this.replaceSchedule(plan.scheduled, input);
    this.throwIfStopped();
    await writeHistory(storage, member.id, plan.history);
    for (const notification of buildImmediateNotifications(plan.immediate, tables, now)) {
      this.throwIfStopped();
      await notifications.presentNow(notification);
    }
  }

  private async replaceSchedule(
    reminders: readonly Reminder[],
    { tables, clockOffsetMs }: ScheduleInput,
  ): Promise<void> {
    const schedule = reminders.map((reminder) => ({
      ...buildReminderNotification(reminder, tables, reminder.triggerAt),
      triggerAt: new Date(reminder.triggerAt - clockOffsetMs),
    }));
    // Most changes affect no reminder, and each notification costs a native call.
    const scheduleJson = JSON.stringify(schedule);
    if (scheduleJson === this.scheduleJson) return;
    await this.services.notifications.replaceScheduled(schedule);
    this.scheduleJson = scheduleJson;
  }

  private throwIfStopped(): void {
    if (!this.isStarted) throw new Error("the reminder scheduler is stopped");
  }
}
