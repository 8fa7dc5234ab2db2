import { useTranslation } from "react-i18next";

import type { Change } from "@/lib/sync/changes";
import { QueueFullError } from "@/lib/sync/queueStorage";

import { useSyncEngine } from "./store";
import { useToast } from "./toast";

interface SaveOptions {
  successMessage?: string;
  /** The rejected change that the saved changes replace. */
  rejectedChangeId?: string;
}

/** Resolves to whether the changes are stored on the device. A failure is shown to the user. */
export type SaveChanges = (changes: readonly Change[], options?: SaveOptions) => Promise<boolean>;

export function useSaveChanges(): SaveChanges {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const { showSuccess, showError } = useToast();

  return async (changes, { successMessage, rejectedChangeId } = {}) => {
    try {
      if (rejectedChangeId) await syncEngine.correctChange(rejectedChangeId, changes);
      else await syncEngine.enqueueChanges(changes);
    } catch (error) {
      showError(t(error instanceof QueueFullError ? "sync.queueFull" : "errors.storageFailed"));
      return false;
    }
    if (successMessage) showSuccess(successMessage);
    return true;
  };
}
