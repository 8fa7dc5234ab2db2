import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/sheets/useConfirm";
import { useLocalState, useSyncEngine } from "@/contexts/store";
import { listUnsentChanges } from "@/lib/sync/queue";

/** Returns a function that asks for confirmation and signs out. It works before the first sync. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const syncEngine = useSyncEngine();
  const unsentCount = useLocalState((state) => listUnsentChanges(state.queue).length);
  const hasUnsentChanges = unsentCount > 0;

  return async () => {
    const isConfirmed = await confirm({
      title: t("account.signOut.title"),
      message: hasUnsentChanges
        ? t("account.signOut.unsentWarning", { count: unsentCount })
        : t("account.signOut.message"),
      confirmLabel: t(hasUnsentChanges ? "account.signOut.discard" : "account.signOut.action"),
      isDestructive: hasUnsentChanges,
    });
    if (!isConfirmed) return;
    // The engine stops first, or the revoked token's 401 would count as a revocation.
    await syncEngine.signOut("manual");
    // Offline, the auth session stays on the server until it expires or another device ends it.
    void Promise.allSettled([syncEngine.apiClient.POST("/auth/sign-out")]);
  };
}
