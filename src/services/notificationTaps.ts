import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications";
import type { NotificationResponse } from "expo-notifications";

import type { NotificationData, Unsubscribe } from "./types";

function readData(response: NotificationResponse): NotificationData {
  const data: NotificationData = {};
  for (const [key, value] of Object.entries(response.notification.request.content.data ?? {})) {
    if (typeof value === "string") data[key] = value;
  }
  return data;
}

export function subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
  function reportTap(response: NotificationResponse): void {
    // The native module keeps the last response, which the next subscriber would receive again.
    clearLastNotificationResponse();
    listener(readData(response));
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}
