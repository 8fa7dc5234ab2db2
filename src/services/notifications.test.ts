import { PermissionStatus } from "expo";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { buildExpoNotification } from "@test/buildExpoNotification";

import { notifications } from "./notifications";

jest.mock("expo-notifications");

const expoNotifications = jest.mocked(ExpoNotifications);

function buildPermission(status: PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === PermissionStatus.GRANTED, expires: 0 };
}

beforeEach(() => jest.clearAllMocks());

describe("configure", () => {
  beforeEach(() => notifications.configure("Hatırlatmalar"));

  it("creates the reminders channel on Android only", () => {
    const channel = { name: "Hatırlatmalar", importance: ExpoNotifications.AndroidImportance.HIGH };
    const expectedCalls = Platform.select({ android: [["reminders", channel]], ios: [] });

    expect(expoNotifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  it("shows notifications that arrive while the app is open", async () => {
    const handler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(buildExpoNotification());

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

it.each([
  [PermissionStatus.GRANTED, true, "granted"],
  [PermissionStatus.UNDETERMINED, true, "undetermined"],
  [PermissionStatus.DENIED, true, "undetermined"],
  [PermissionStatus.DENIED, false, "denied"],
])("getPermission maps status=%s, canAskAgain=%s to %s", async (status, canAskAgain, expected) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(buildPermission(status, canAskAgain));

  expect(await notifications.getPermission()).toBe(expected);
});

it.each([PermissionStatus.GRANTED, PermissionStatus.DENIED])(
  "requestPermission returns the answer %s",
  async (status) => {
    expoNotifications.requestPermissionsAsync.mockResolvedValue(buildPermission(status, true));

    expect(await notifications.requestPermission()).toBe(status);
  },
);

describe("clearAll", () => {
  beforeEach(() => {
    const { request } = buildExpoNotification({ identifier: "event-1" });
    expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    expoNotifications.unregisterForNotificationsAsync.mockResolvedValue();
  });

  it("removes scheduled and presented notifications", async () => {
    await notifications.clearAll();

    expect(expoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("event-1");
    expect(expoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it("unregisters from pushes", async () => {
    await notifications.clearAll();

    expect(expoNotifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  it("succeeds when unregistering fails", async () => {
    expoNotifications.unregisterForNotificationsAsync.mockRejectedValue(new Error("No Firebase"));

    await expect(notifications.clearAll()).resolves.toBeUndefined();
  });
});
