import { useToast } from "@/contexts/toast";
import { describeRequestError } from "@/i18n/errorMessages";
import { ignoreErrorCode } from "@/lib/api/ignoreErrorCode";

import { useConfirm } from "./useConfirm";

interface Deletion {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  sendRequest: () => Promise<unknown>;
}

/**
 * Returns a function that asks for confirmation, deletes a record on the server and shows the
 * result. It resolves to whether the record is gone, which includes one that was already gone.
 */
export function useConfirmDeletion(): (deletion: Deletion) => Promise<boolean> {
  const confirm = useConfirm();
  const { showSuccess, showError } = useToast();

  return async ({ successMessage, sendRequest, ...question }) => {
    if (!(await confirm({ ...question, isDestructive: true }))) return false;
    try {
      await ignoreErrorCode("not_found", sendRequest());
      showSuccess(successMessage);
      return true;
    } catch (error) {
      showError(describeRequestError(error));
      return false;
    }
  };
}
