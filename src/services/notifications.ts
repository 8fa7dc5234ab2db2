import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { CHANNEL_ID, presentNow, replaceScheduled } from "./notificationSchedule";
import { subscribeToTaps } from "./notificationTaps";
import { getPushToken } from "./pushToken";
import type { Notifications } from "./types";

const FOREGROUND_BEHAVIOR: ExpoNotifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export const notifications: Notifications = {
  async configure(channelName) {
    // Without a handler, a notification that arrives while the app is open is dropped.
    ExpoNotifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    });
    if (Platform.OS === "android") {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    }
  },

  async getPermission() {
    // On Android 13 and later, `status` is already "denied" before the first prompt.
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission() {
    const { granted } = await ExpoNotifications.requestPermissionsAsync();
    return granted ? "granted" : "denied";
  },

  async clearAll() {
    // Android needs Firebase and a connection to delete its token. Sign-out must not depend on them.
    ExpoNotifications.unregisterForNotificationsAsync().catch(() => undefined);
    ExpoNotifications.clearLastNotificationResponse();
    await replaceScheduled([]);
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  getPushToken,
  presentNow,
  replaceScheduled,
  subscribeToTaps,
};
