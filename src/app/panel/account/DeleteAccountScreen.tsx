import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useBusiness, useMember } from "@/contexts/membership";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { useRequest } from "@/contexts/useRequest";
import { deleteAccount } from "@/lib/auth/deleteAccount";

import { DeletionWarning } from "./components/DeletionWarning";
import { ReauthenticationCard } from "./components/ReauthenticationCard";
import { useReauthentication } from "./useReauthentication";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMember();
  const business = useBusiness();
  const syncEngine = useSyncEngine();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const reauthentication = useReauthentication();

  async function confirmAndDelete(password: string | null): Promise<void> {
    const isConfirmed = await confirm({
      title: t("account.deletion.confirmTitle"),
      message: t(`account.deletion.${role}.confirmMessage`, { business: business.name }),
      confirmLabel: t("account.deletion.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(syncEngine, password);
    showSuccess(t("account.deletion.done"));
  }

  const request = useRequest(() => reauthentication.runWithProof(confirmAndDelete));

  return (
    <Screen
      title={t("account.deletion.title")}
      footer={
        <Button
          variant="danger"
          label={t(`account.deletion.${role}.submit`)}
          isFlexible
          isDisabled={reauthentication.method === null}
          onPress={request.send}
        />
      }
    >
      <ScreenScroll>
        <DeletionWarning />
        <ReauthenticationCard reauthentication={reauthentication} />
        <ErrorBanner error={request.error} />
      </ScreenScroll>
    </Screen>
  );
}
