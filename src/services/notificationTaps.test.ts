import * as ExpoNotifications from "expo-notifications";

import { buildExpoNotification } from "@test/buildExpoNotification";

import { subscribeToTaps } from "./notificationTaps";

jest.mock("expo-notifications");

const {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} = jest.mocked(ExpoNotifications);
const listener = jest.fn();

function buildTap(data: object) {
  return { actionIdentifier: "default", notification: buildExpoNotification({ data }) };
}

function emitTap(data: object) {
  addNotificationResponseReceivedListener.mock.lastCall?.[0](buildTap(data));
}

beforeEach(() => {
  listener.mockClear();
  getLastNotificationResponse.mockReturnValue(null);
  clearLastNotificationResponse.mockImplementation(() => {
    getLastNotificationResponse.mockReturnValue(null);
  });
});

it("reports a tap while the app runs", () => {
  subscribeToTaps(listener);

  emitTap({ bookingId: "booking-1" });

  expect(listener).toHaveBeenCalledWith({ bookingId: "booking-1" });
});

it("reports the tap that started the app to the first subscriber only", () => {
  getLastNotificationResponse.mockReturnValue(buildTap({ offerId: "offer-1" }));

  subscribeToTaps(listener);
  subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ offerId: "offer-1" }]]);
});

it("omits values that are not strings", () => {
  subscribeToTaps(listener);

  emitTap({ bookingId: "booking-1", offerId: null, aps: { sound: "default" } });

  expect(listener).toHaveBeenCalledWith({ bookingId: "booking-1" });
});
