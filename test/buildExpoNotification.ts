import type { Notification } from "expo-notifications";

/** Builds a notification in the shape that expo-notifications reports. */
export function buildExpoNotification({ identifier = "reminder", data = {} } = {}): Notification {
  const content = {
    title: null,
    subtitle: null,
    body: null,
    sound: null,
    categoryIdentifier: null,
    data,
  };
  return { date: 0, request: { identifier, content, trigger: null } };
}
