import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useBusiness, useMember } from "@/contexts/membership";
import { useSyncEngine } from "@/contexts/store";
import { deleteAccount } from "@/lib/auth/deleteAccount";

import { AccountDeletionForm } from "./components/AccountDeletionForm";
import { DeletionWarning } from "./components/DeletionWarning";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMember();
  const business = useBusiness();
  const syncEngine = useSyncEngine();

  return (
    <AccountDeletionForm
      apiClient={syncEngine.apiClient}
      submitLabel={t(`account.deletion.${role}.submit`)}
      confirmMessage={t(`account.deletion.${role}.confirmMessage`, { business: business.name })}
      onDelete={(password) => deleteAccount(syncEngine, password)}
    >
      <DeletionWarning />
    </AccountDeletionForm>
  );
}
