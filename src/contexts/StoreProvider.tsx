import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { SyncEngine } from "@/lib/sync/SyncEngine";

import { useAuth } from "./auth";
import { ClockProvider } from "./clock";
import { useServices } from "./services";
import { SyncEngineContext } from "./store";

interface StoreProviderProps extends PropsWithChildren {
  memberId: string;
  token: string;
}

/** Owns the sync engine of one auth session. Give it `token` as its key. */
export function StoreProvider({ memberId, token, children }: StoreProviderProps): ReactNode {
  const services = useServices();
  const { clearCredentials, refreshAccount } = useAuth();
  const [syncEngine] = useState(
    () =>
      new SyncEngine({
        services,
        memberId,
        token,
        onSignOut(cause) {
          void Promise.allSettled([clearCredentials(cause), services.notifications.clearAll()]);
          services.fileCache.deleteFiles();
        },
      }),
  );
  const isLoaded = useStore(syncEngine.localStore.state, (state) => state.isLoaded);
  const clockOffsetMs = useStore(syncEngine.syncLoop.status, (status) => status.clockOffsetMs);

  useEffect(() => (isLoaded ? syncEngine.startSyncing() : undefined), [syncEngine, isLoaded]);

  useEffect(() => {
    function refreshFromServer(): void {
      // Offline, the stored account stays in use.
      void Promise.allSettled([refreshAccount(), syncEngine.resumeSyncing()]);
    }
    refreshFromServer();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshFromServer();
    });
    return () => subscription.remove();
  }, [syncEngine, refreshAccount]);

  return (
    <SyncEngineContext value={syncEngine}>
      <ClockProvider offsetMs={clockOffsetMs}>{children}</ClockProvider>
    </SyncEngineContext>
  );
}
