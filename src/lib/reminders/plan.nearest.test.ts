import { addDays, getEndOfDay } from "@/lib/dates";
import { buildBooking, buildMember, buildTables, NOW, TODAY } from "@test/records";

import { EMPTY_HISTORY } from "./history";
import { planNearestReminders, planReminders } from "./plan";
import { listReminders } from "./reminders";

const input = { history: EMPTY_HISTORY, pushRegistration: "disabled", now: NOW } as const;
const laterEvent = buildBooking({ id: "later", date: addDays(TODAY, 100) });
const latestOption = buildBooking({
  id: "latest",
  date: addDays(TODAY, 300),
  status: "option",
  optionExpiresAt: getEndOfDay(addDays(TODAY, 200)),
});

it.each([0, 59, 60, 61])("equals the plan of all reminders with %i near events", (eventCount) => {
  const nearEvents = Array.from({ length: eventCount }, (_, index) =>
    buildBooking({ id: String(index), date: addDays(TODAY, 10) }),
  );
  const tables = buildTables({ bookings: [latestOption, laterEvent, ...nearEvents] });
  const listOwnerReminders = (lastTriggerDate?: string) =>
    listReminders(tables, buildMember(), NOW, lastTriggerDate);

  const plan = planNearestReminders(listOwnerReminders, input);

  expect(plan).toEqual(planReminders({ ...input, reminders: listOwnerReminders() }));
});
