import { DAY_MS, HOUR_MS, SECOND_MS } from "@/constants/time";
import { buildBooking, NOW } from "@test/records";

import { EMPTY_HISTORY } from "./history";
import { type PlanInput, planReminders } from "./plan";
import type { Reminder, ReminderKind } from "./reminders";

const EMPTY_PLAN = { scheduled: [], immediate: [] };
const NEXT_DAY = NOW + DAY_MS;

function buildReminder(kind: ReminderKind, delayMs: number): Reminder {
  const triggerAt = NOW + delayMs;
  const endsAt = triggerAt + 2 * DAY_MS;
  return { id: `${kind}/${delayMs}`, kind, booking: buildBooking(), triggerAt, endsAt };
}

function buildPlan(reminders: Reminder[], overrides: Partial<PlanInput> = {}) {
  return planReminders({
    reminders,
    history: EMPTY_HISTORY,
    pushRegistration: "disabled",
    now: NOW,
    ...overrides,
  });
}

it("schedules the nearest 60 of 150 reminders", () => {
  const reminders = Array.from({ length: 150 }, (_, index) =>
    buildReminder("event", (index + 1) * DAY_MS),
  );

  expect(buildPlan([...reminders].reverse()).scheduled).toEqual(reminders.slice(0, 60));
});

it.each([-HOUR_MS, SECOND_MS])("shows a new reminder with delayMs=%i at once", (delayMs) => {
  const reminders = [buildReminder("event", delayMs)];

  expect(buildPlan(reminders)).toMatchObject({ scheduled: [], immediate: reminders });
});

it.each([
  ["shown at once", -HOUR_MS],
  ["scheduled", HOUR_MS],
])("does not repeat a reminder that was %s", (_, delayMs) => {
  const reminders = [buildReminder("event", delayMs)];
  const { history } = buildPlan(reminders);

  expect(buildPlan(reminders, { history, now: NEXT_DAY })).toMatchObject(EMPTY_PLAN);
});

it("leaves a scheduled reminder to the system during its last second", () => {
  const reminders = [buildReminder("event", HOUR_MS)];
  const { history } = buildPlan(reminders);

  const plan = buildPlan(reminders, { history, now: NOW + HOUR_MS - SECOND_MS });

  expect(plan).toMatchObject({ scheduled: reminders, immediate: [] });
});

it("shows a scheduled reminder at once when a longer lead time has already passed", () => {
  const reminder = buildReminder("event", HOUR_MS);
  const { history } = buildPlan([reminder]);

  const plan = buildPlan([{ ...reminder, triggerAt: NOW - DAY_MS }], { history });

  expect(plan).toMatchObject({ scheduled: [], immediate: [{ id: reminder.id }] });
});

it("does not repeat the reminder of a booking that was cancelled and reinstated", () => {
  const reminders = [buildReminder("event", -HOUR_MS)];
  const { history } = buildPlan([], { history: buildPlan(reminders).history });

  expect(buildPlan(reminders, { history })).toMatchObject(EMPTY_PLAN);
});

it("forgets a reminder after its deadline", () => {
  const { history } = buildPlan([buildReminder("event", -HOUR_MS)]);

  expect(buildPlan([], { history, now: NOW + 3 * DAY_MS }).history.entries).toEqual([]);
});

describe("with push", () => {
  const dueOption = buildReminder("option", -HOUR_MS);
  const futureOption = buildReminder("option", HOUR_MS);
  const options = [dueOption, futureOption];
  const { history: pushHistory } = buildPlan(options, { pushRegistration: "registered" });

  it("leaves only option reminders to the server", () => {
    const event = buildReminder("event", HOUR_MS);

    const plan = buildPlan([...options, event], { pushRegistration: "registered" });

    expect(plan).toMatchObject({ scheduled: [event], immediate: [] });
  });

  it.each(["disabled", "failed"] as const)(
    "handles option reminders locally when the registration is %s",
    (pushRegistration) => {
      const plan = buildPlan(options, { pushRegistration });

      expect(plan).toMatchObject({ scheduled: [futureOption], immediate: [dueOption] });
    },
  );

  it("postpones a due option reminder until the first registration has ended", () => {
    const { history, immediate } = buildPlan(options, { pushRegistration: "pending" });

    const nextPlan = buildPlan(options, { history, pushRegistration: "failed" });

    expect([immediate, nextPlan.immediate]).toEqual([[], [dueOption]]);
  });

  it("relies on an earlier registration when a later one fails", () => {
    const plan = buildPlan(options, { history: pushHistory, pushRegistration: "failed" });

    expect(plan).toMatchObject(EMPTY_PLAN);
  });

  it("unschedules option reminders when push becomes available", () => {
    const { history } = buildPlan(options);

    const plan = buildPlan(options, { history, pushRegistration: "registered" });

    expect(plan).toMatchObject(EMPTY_PLAN);
  });

  it("takes over only the unsent option reminders when push becomes unavailable", () => {
    const plan = buildPlan(options, { history: pushHistory, pushRegistration: "disabled" });

    expect(plan).toMatchObject({ scheduled: [futureOption], immediate: [] });
  });

  it("shows a due option that was created after push became unavailable", () => {
    const { history } = buildPlan([], { history: pushHistory, pushRegistration: "disabled" });
    const booking = buildBooking({ updatedAt: new Date(NEXT_DAY).toISOString() });

    const plan = buildPlan([{ ...dueOption, booking }], { history, now: NEXT_DAY });

    expect(plan.immediate).toHaveLength(1);
  });
});
