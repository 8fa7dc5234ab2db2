import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import type { PendingChange } from "@/lib/sync/changes";
import { listDependents, listOrphans } from "@/lib/sync/dependents";

import { ChangeSummary, RelatedChanges } from "./components/ChangeSummary";

interface ChangeActions {
  retryChange: () => Promise<void>;
  /** Asks first, and lists which dependents would be discarded too and which would be sent. */
  discardChange: () => Promise<void>;
}

export function useChangeActions(change: PendingChange): ChangeActions {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const confirm = useConfirm();
  const { showSuccess, showError } = useToast();

  const showStorageError = (): void => showError(t("errors.storageFailed"));

  async function discardChange(): Promise<void> {
    const { queue } = syncEngine.localStore.state.getState();
    const orphans = listOrphans(queue, ({ id }) => id === change.id);
    const keptDependents = listDependents(queue, ({ id }) => id === change.id).filter(
      (dependent) => !orphans.includes(dependent),
    );
    const count = orphans.length + 1;
    const hasPayment = [change, ...orphans].some(
      ({ entity, op }) => entity === "payments" && op === "create",
    );
    const isConfirmed = await confirm({
      title: t("sync.discard.title"),
      message: t("sync.discard.message"),
      details: (
        <>
          {hasPayment && (
            <Banner tone="option" icon={Banknote} title={t("sync.discard.paymentWarning")} />
          )}
          <Card isMuted>
            <ChangeSummary change={change} />
          </Card>
          <RelatedChanges title={t("sync.discard.orphans")} changes={orphans} />
          <RelatedChanges title={t("sync.discard.keptDependents")} changes={keptDependents} />
        </>
      ),
      confirmLabel: t("sync.discard.confirm", { count }),
      cancelLabel: t("sync.discard.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await syncEngine
      .discardChange(change.id)
      .then(() => showSuccess(t("sync.discard.done", { count })), showStorageError);
  }

  return {
    retryChange: () => syncEngine.retryChange(change.id).catch(showStorageError),
    discardChange,
  };
}
