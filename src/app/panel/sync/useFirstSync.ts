import { useCallback, useEffect, useState } from "react";

import { useLocalState, useSyncEngine, useSyncStatus } from "@/contexts/store";
import type { SyncStatus } from "@/lib/sync/SyncLoop";

export type FirstSyncProblem = "unreadable" | "storageFailed" | "offline" | "failed";

interface FirstSync {
  /** False while the stored records are being read, which is all that a normal start does. */
  isLoaded: boolean;
  problem: FirstSyncProblem | null;
  retrySync: () => Promise<void>;
}

function findProblem(status: SyncStatus): FirstSyncProblem | null {
  if (!status.isOnline) return "offline";
  if (status.pullFailure !== null) return "failed";
  return status.hasStorageFailed ? "storageFailed" : null;
}

/** Loads the local store, after which `StoreProvider` starts syncing. */
export function useFirstSync(): FirstSync {
  const { localStore, syncLoop } = useSyncEngine();
  const isLoaded = useLocalState((state) => state.isLoaded);
  const problem = useSyncStatus(findProblem);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const loadStore = useCallback(
    () => localStore.loadState().catch(() => setHasLoadFailed(true)),
    [localStore],
  );
  useEffect(() => void loadStore(), [loadStore]);

  if (isLoaded) return { isLoaded, problem, retrySync: () => syncLoop.requestSync() };
  return { isLoaded, problem: hasLoadFailed ? "unreadable" : null, retrySync: loadStore };
}
