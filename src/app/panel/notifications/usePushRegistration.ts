import { useEffect, useState } from "react";

import { useCredentials } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { useSyncEngine, useSyncStatus } from "@/contexts/store";
import type { ApiClient } from "@/lib/api/apiClient";
import type { PushRegistration } from "@/lib/reminders/plan";
import type { Notifications } from "@/services/types";

async function registerPushToken(
  notifications: Notifications,
  apiClient: ApiClient,
): Promise<PushRegistration> {
  const pushToken = await notifications.getPushToken();
  if (pushToken === null) return "failed";
  try {
    await apiClient.PUT("/me/push-token", { body: pushToken });
    return "registered";
  } catch {
    return "failed";
  }
}

/**
 * Registers the push token after each refresh of the account, because the system can replace it.
 * A server without a relay gets none: a relay added later would repeat the local reminders.
 */
export function usePushRegistration(): PushRegistration {
  const { notifications } = useServices();
  const { apiClient } = useSyncEngine();
  const credentials = useCredentials();
  const isServerReachable = useSyncStatus((status) => status.isOnline && !status.pullFailure);
  const [registration, setRegistration] = useState<PushRegistration>("pending");

  useEffect(() => {
    if (!credentials.isPushEnabled || !isServerReachable) return;
    let isCurrentAttempt = true;
    void registerPushToken(notifications, apiClient).then((result) => {
      if (isCurrentAttempt) setRegistration(result);
    });
    return () => {
      isCurrentAttempt = false;
      // The next attempt may succeed, and the server would then repeat a reminder shown meanwhile.
      setRegistration("pending");
    };
  }, [notifications, apiClient, credentials, isServerReachable]);

  return credentials.isPushEnabled ? registration : "disabled";
}
