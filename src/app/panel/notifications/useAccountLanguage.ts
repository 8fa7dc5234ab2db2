import { useEffect } from "react";

import { useAuth, useCredentials } from "@/contexts/auth";
import { useSyncEngine, useSyncStatus } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";

/** Keeps the account's language, in which the server writes mail and pushes, equal to the app's. */
export function useAccountLanguage(): void {
  const { language } = useFormatters();
  const { apiClient } = useSyncEngine();
  const { refreshAccount } = useAuth();
  const { user } = useCredentials();
  const isOnline = useSyncStatus((status) => status.isOnline);

  useEffect(() => {
    if (!isOnline || user.language === language) return;
    const update = apiClient.PATCH("/me", { body: { language } }).then(refreshAccount);
    // A failed update is repeated after the next reconnection or refresh of the account.
    void Promise.allSettled([update]);
  }, [apiClient, refreshAccount, user, language, isOnline]);
}
