import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "@/services/types";

import type { NotificationRecords, PreviewOptions } from "./types";

const PERMISSION_STORAGE_KEY = "telli.notificationPermission";

function loadPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_STORAGE_KEY);
  if (permission === "granted" || permission === "denied") return permission;
  // The permission question would cover the screen in every automated test that saves a booking.
  return navigator.webdriver ? "granted" : "undetermined";
}

/** Records notifications. Scheduled ones never fire. */
export class FakeNotifications implements Notifications, NotificationRecords {
  permission: NotificationPermission;
  scheduled: ScheduledNotification[] = [];
  presented: LocalNotification[] = [];

  private readonly options: PreviewOptions;
  private readonly tapListeners = new Set<(data: NotificationData) => void>();
  private unreportedTap: NotificationData | undefined;

  constructor(options: PreviewOptions) {
    this.options = options;
    this.permission = options.permission ?? loadPermission();
    this.unreportedTap = options.launchTap;
  }

  configure: Notifications["configure"] = () => Promise.resolve();

  getPermission: Notifications["getPermission"] = () => Promise.resolve(this.permission);

  requestPermission: Notifications["requestPermission"] = () => {
    if (this.permission === "undetermined") {
      this.permission = this.options.promptResult ?? "granted";
      localStorage.setItem(PERMISSION_STORAGE_KEY, this.permission);
    }
    return Promise.resolve(this.permission);
  };

  getPushToken: Notifications["getPushToken"] = () =>
    Promise.resolve(this.options.pushToken ?? null);

  replaceScheduled: Notifications["replaceScheduled"] = (notifications) => {
    this.scheduled = [...notifications];
    console.info("[preview] Scheduled notifications:", notifications);
    return Promise.resolve();
  };

  presentNow: Notifications["presentNow"] = (notification) => {
    this.presented.push(notification);
    console.info(`[preview] Notification: ${notification.title}\n${notification.body}`);
    return Promise.resolve();
  };

  clearAll: Notifications["clearAll"] = () => {
    this.scheduled = [];
    this.presented = [];
    return Promise.resolve();
  };

  subscribeToTaps: Notifications["subscribeToTaps"] = (listener) => {
    this.tapListeners.add(listener);
    if (this.unreportedTap) listener(this.unreportedTap);
    this.unreportedTap = undefined;
    return () => this.tapListeners.delete(listener);
  };

  simulateTap = (data: NotificationData): void => {
    if (this.tapListeners.size === 0) this.unreportedTap = data;
    for (const listener of this.tapListeners) listener(data);
  };
}
