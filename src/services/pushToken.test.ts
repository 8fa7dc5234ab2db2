import { getDevicePushTokenAsync } from "expo-notifications";
import { Platform } from "react-native";

import { getPushToken } from "./pushToken";

jest.mock("expo-notifications");

it("returns the device's token with its platform", async () => {
  const platform = Platform.OS === "ios" ? "ios" : "android";
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: platform, data: "a1b2" });

  expect(await getPushToken()).toEqual({ token: "a1b2", platform });
});

it("returns null when the build cannot receive pushes", async () => {
  jest.mocked(getDevicePushTokenAsync).mockRejectedValue(new Error("No Firebase"));

  expect(await getPushToken()).toBeNull();
});

it("returns null when the push service does not answer", async () => {
  jest.useFakeTimers();
  jest.mocked(getDevicePushTokenAsync).mockReturnValue(new Promise(() => undefined));

  const pushToken = getPushToken();
  jest.runAllTimers();

  expect(await pushToken).toBeNull();
});
