import { useEffect, useEffectEvent } from "react";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useServices } from "@/contexts/services";
import { useSyncEngine } from "@/contexts/store";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import { buildReadChanges, listUnreadNotifications } from "@/lib/notifications/readState";
import { findSubject } from "@/lib/notifications/subjects";
import type { Tables } from "@/lib/sync/tables";
import type { NotificationData } from "@/services/types";

import { useOpenSubject } from "./useOpenSubject";

/** Opens the record of a tapped notification, including the one that started the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const { localStore, syncLoop } = useSyncEngine();
  const navigation = usePanelNavigation();
  const openSubject = useOpenSubject();
  const saveChanges = useSaveChanges();
  const getTables = (): Tables => localStore.state.getState().tables;

  function openReminder(data: NotificationData): void {
    const subject = findSubject(getTables(), data);
    if (subject) openSubject(subject);
    else navigation.popTo("Main", { screen: "Calendar" });
  }

  async function openPush(data: NotificationData): Promise<void> {
    // A push can arrive before the sync that brings its record.
    const sync = syncLoop.requestSync();
    if (!findSubject(getTables(), data)) await sync;
    const subject = findSubject(getTables(), data);
    if (subject) openSubject(subject);
    else navigation.navigate("Notifications");

    await sync;
    // Marking it as read while others are unread would hide the earlier ones.
    const table = getTables().notifications;
    if (listUnreadNotifications(table).every(({ id }) => id === data.notificationId)) {
      await saveChanges(buildReadChanges(table));
    }
  }

  const openNotification = useEffectEvent((data: NotificationData) => {
    if (data.notificationId) void openPush(data);
    else openReminder(data);
  });

  useEffect(() => notifications.subscribeToTaps((data) => openNotification(data)), [notifications]);
}
