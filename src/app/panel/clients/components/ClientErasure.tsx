import { useMutation } from "@tanstack/react-query";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useLocalState, useSyncEngine, useSyncStatus } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { describeRequestError } from "@/i18n/errorMessages";
import { ignoreErrorCode } from "@/lib/api/ignoreErrorCode";
import type { Client } from "@/lib/api/types";
import { hasUnsyncedClientChanges } from "@/lib/clients/unsyncedChanges";

import { ErasureSummary } from "./ErasureSummary";

export function ClientErasure({ client: { id, name } }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const confirm = useConfirm();
  const { showSuccess, showError } = useToast();
  const { apiClient, syncLoop } = useSyncEngine();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const hasUnsyncedChanges = useLocalState((state) => hasUnsyncedClientChanges(state, id));
  const erasure = useMutation({
    // The client is already gone if another phone erased them, or an earlier response was lost.
    mutationFn: () =>
      ignoreErrorCode("not_found", apiClient.DELETE("/clients/{id}", { params: { path: { id } } })),
    onSuccess() {
      void syncLoop.requestSync();
      showSuccess(t("clients.erasure.done"));
    },
    onError: (error) => showError(describeRequestError(error)),
  });

  async function offerPendingChanges(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("clients.erasure.unsyncedTitle"),
      message: t("clients.erasure.unsyncedMessage"),
      confirmLabel: t("clients.erasure.showUnsynced"),
    });
    if (isConfirmed) navigation.navigate("PendingChanges");
  }

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("clients.erasure.title"),
      message: t("clients.erasure.message", { name }),
      details: <ErasureSummary clientId={id} />,
      confirmLabel: t("clients.erasure.confirm"),
      isDestructive: true,
    });
    // Unlike the mutation's own callback, this one is skipped if the user has left the screen.
    if (isConfirmed) erasure.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  function startErasure(): void {
    if (!isOnline) showError(t("errors.request.unreachable"));
    else if (hasUnsyncedChanges) void offerPendingChanges();
    else void confirmErasure();
  }

  if (erasure.isPending) {
    return <Banner tone="danger" icon={UserX} title={t("clients.erasure.inProgress")} isBusy />;
  }
  return (
    <Column>
      <SectionTitle title={t("clients.erasure.section")} isInset />
      <ListCard>
        <ListRow
          icon={UserX}
          title={t("clients.erasure.action")}
          subtitle={t("clients.erasure.actionHint")}
          isDestructive
          hasChevron={false}
          onPress={startErasure}
        />
      </ListCard>
    </Column>
  );
}
