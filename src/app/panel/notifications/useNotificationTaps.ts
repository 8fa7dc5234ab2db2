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

  /** A push can arrive before the sync that brings its record. The list is shown until then. */
  async function openPush(data: NotificationData): Promise<void> {
    const cachedSubject = findSubject(getTables(), data);
    if (cachedSubject) openSubject(cachedSubject);
    else navigation.navigate("Notifications");

    // On a cold start this effect runs before the provider's effect that starts the sync loop.
    await Promise.resolve();
    await syncLoop.requestSync();

    const syncedSubject = findSubject(getTables(), data);
    const isListOpen = navigation.getState().routes.at(-1)?.name === "Notifications";
    if (!cachedSubject && syncedSubject && isListOpen) openSubject(syncedSubject);
    if (cachedSubject) await markAsRead(data.notificationId);
  }

  /** Does nothing while others are unread, because a read notification covers the earlier ones. */
  async function markAsRead(notificationId: string | undefined): Promise<void> {
    const table = getTables().notifications;
    const unreadIds = listUnreadNotifications(table).map(({ id }) => id);
    if (unreadIds.length === 1 && unreadIds[0] === notificationId) {
      await saveChanges(buildReadChanges(table));
    }
  }

  const openNotification = useEffectEvent((data: NotificationData) => {
    if (data.notificationId) void openPush(data);
    else openReminder(data);
  });

  useEffect(() => notifications.subscribeToTaps((data) => openNotification(data)), [notifications]);
}
