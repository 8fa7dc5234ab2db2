import { getDevicePushTokenAsync } from "expo-notifications";
import { Platform } from "react-native";

import type { PushToken } from "./types";

// Without a connection to Apple's push service, iOS neither resolves nor rejects the request.
const TIMEOUT_MS = 10_000;

async function requestPushToken(): Promise<PushToken | null> {
  try {
    const deviceToken = await getDevicePushTokenAsync();
    return { token: String(deviceToken.data), platform: Platform.OS === "ios" ? "ios" : "android" };
  } catch {
    // Expo Go on Android and builds without push credentials have no token.
    return null;
  }
}

export function getPushToken(): Promise<PushToken | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), TIMEOUT_MS);
    void requestPushToken().then((pushToken) => {
      clearTimeout(timeoutId);
      resolve(pushToken);
    });
  });
}
