import * as ExpoNotifications from "expo-notifications";

import { buildExpoNotification } from "@test/buildExpoNotification";

import { presentNow, replaceScheduled } from "./notificationSchedule";

jest.mock("expo-notifications");

const NOW = new Date("2027-07-01T05:00:00Z");
const TOMORROW = new Date("2027-07-02T06:00:00Z");
const CONTENT = { title: "Düğün", body: "Yarın akşam", data: { bookingId: "booking-1" } };

const expoNotifications = jest.mocked(ExpoNotifications);
const scheduledIds = new Set<string>();

function buildReminder(id: string, triggerAt = TOMORROW) {
  return { ...CONTENT, id, triggerAt };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  scheduledIds.clear();
  expoNotifications.getAllScheduledNotificationsAsync.mockImplementation(() =>
    Promise.resolve(
      [...scheduledIds].map((identifier) => buildExpoNotification({ identifier }).request),
    ),
  );
  expoNotifications.scheduleNotificationAsync.mockImplementation(({ identifier = "generated" }) => {
    scheduledIds.add(identifier);
    return Promise.resolve(identifier);
  });
  expoNotifications.cancelScheduledNotificationAsync.mockImplementation((identifier) => {
    scheduledIds.delete(identifier);
    return Promise.resolve();
  });
});

it("presents a notification on the reminders channel", async () => {
  await presentNow({ ...CONTENT, id: "option" });

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: "option",
    content: { ...CONTENT, sound: true },
    trigger: { channelId: "reminders" },
  });
});

it("schedules a notification at its instant on the reminders channel", async () => {
  await replaceScheduled([buildReminder("event")]);

  const request = expoNotifications.scheduleNotificationAsync.mock.lastCall?.[0];
  expect(request?.trigger).toEqual({ type: "date", date: TOMORROW, channelId: "reminders" });
});

it("leaves only the last list scheduled when calls overlap", async () => {
  await Promise.all([
    replaceScheduled([buildReminder("event"), buildReminder("payment")]),
    replaceScheduled([buildReminder("option")]),
  ]);

  expect([...scheduledIds]).toEqual(["option"]);
});

it("skips a notification that is already due", async () => {
  await replaceScheduled([buildReminder("due", NOW), buildReminder("event")]);

  expect([...scheduledIds]).toEqual(["event"]);
});

it("keeps a scheduled notification that is about to fire", async () => {
  await replaceScheduled([buildReminder("event")]);
  jest.setSystemTime(TOMORROW.getTime() - 500);

  await replaceScheduled([buildReminder("event")]);

  expect([...scheduledIds]).toEqual(["event"]);
});

it("schedules again after a failed call", async () => {
  expoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Native failure"));
  await expect(replaceScheduled([buildReminder("event")])).rejects.toThrow("Native failure");

  await replaceScheduled([buildReminder("payment")]);

  expect([...scheduledIds]).toEqual(["payment"]);
});
