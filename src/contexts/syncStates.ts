import { memoizeByIdentity } from "@/lib/collections";
import { buildSyncStates, type SyncState, type SyncStates } from "@/lib/sync/syncStates";

import { useLocalState } from "./store";

const getSyncStates = memoizeByIdentity(buildSyncStates);

export function useSyncStates(): SyncStates {
  return useLocalState(getSyncStates);
}

/** Returns undefined for a synced record. Unlike `useSyncStates`, it ignores other records' changes. */
export function useSyncState(recordId: string): SyncState | undefined {
  return useLocalState((state) => getSyncStates(state).get(recordId));
}
