import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useToast } from "@/contexts/toast";
import { useRequest } from "@/contexts/useRequest";
import type { ApiClient } from "@/lib/api/apiClient";

import { useReauthentication } from "../useReauthentication";

import { ReauthenticationCard } from "./ReauthenticationCard";

interface AccountDeletionFormProps extends PropsWithChildren {
  apiClient: ApiClient;
  submitLabel: string;
  confirmMessage: string;
  /** `password` is null after a verified code. */
  onDelete: (password: string | null) => Promise<void>;
}

/** `children` say what is deleted. */
export function AccountDeletionForm({
  apiClient,
  submitLabel,
  confirmMessage,
  onDelete,
  children,
}: AccountDeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const reauthentication = useReauthentication(apiClient);

  async function confirmAndDelete(password: string | null): Promise<void> {
    const isConfirmed = await confirm({
      title: t("account.deletion.confirmTitle"),
      message: confirmMessage,
      confirmLabel: t("account.deletion.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete(password);
    showSuccess(t("account.deletion.done"));
  }
  const request = useRequest(() => reauthentication.runWithProof(confirmAndDelete));

  return (
    <Screen
      title={t("account.deletion.title")}
      footer={
        <Button
          variant="danger"
          label={submitLabel}
          isFlexible
          isDisabled={reauthentication.method === null}
          onPress={request.sendRequest}
        />
      }
    >
      <ScreenScroll>
        {children}
        <ReauthenticationCard reauthentication={reauthentication} />
        <ErrorBanner error={request.error} />
      </ScreenScroll>
    </Screen>
  );
}
