import { usePermissions } from "@/contexts/membership";
import { useLocalState, useSyncStatus } from "@/contexts/store";
import { summarizeSync, type SyncSummary } from "@/lib/sync/summary";

export function useSyncSummary(): SyncSummary {
  return summarizeSync({
    queue: useLocalState((state) => state.queue),
    isOnline: useSyncStatus((status) => status.isOnline),
    hasPullFailed: useSyncStatus((status) => status.pullFailure !== null),
    hasStorageFailed: useSyncStatus((status) => status.hasStorageFailed),
    isReadOnly: usePermissions().isReadOnly,
  });
}
