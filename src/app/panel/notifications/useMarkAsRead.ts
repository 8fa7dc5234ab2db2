import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { useTable } from "@/contexts/store";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import { buildReadChanges, listUnreadNotifications } from "@/lib/notifications/readState";

/** Marks notifications as read while the screen is focused. Returns those read before it opened. */
export function useMarkAsRead(): ReadonlySet<string> {
  const notifications = useTable("notifications");
  const saveChanges = useSaveChanges();
  const isFocused = useIsFocused();
  const unreadNotifications = listUnreadNotifications(notifications);
  const newestUnreadId = unreadNotifications[0]?.id;

  const [previouslyReadIds] = useState(() => {
    const readIds = new Set(notifications.keys());
    for (const { id } of unreadNotifications) readIds.delete(id);
    return readIds;
  });

  const markAllAsRead = useEffectEvent(() => saveChanges(buildReadChanges(notifications)));

  useEffect(() => {
    if (isFocused && newestUnreadId !== undefined) void markAllAsRead();
  }, [isFocused, newestUnreadId]);

  return previouslyReadIds;
}
