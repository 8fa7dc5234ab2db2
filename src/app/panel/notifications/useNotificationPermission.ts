import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "@/contexts/services";
import type { NotificationPermission } from "@/services/types";

const QUERY_KEY = ["notificationPermission"];

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
  }

  return { permission, requestPermission };
}
