import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AccountDeletionForm } from "@/app/panel/account/components/AccountDeletionForm";
import { TopicCard } from "@/app/panel/account/components/TopicCard";
import { AppText } from "@/components/AppText";
import { useAuth } from "@/contexts/auth";
import { readBody } from "@/lib/api/apiClient";
import { ApiError } from "@/lib/api/errors";

import { useAuthApiClient } from "../useAuthApiClient";

/** For a user without a business, such as a removed member. */
export function DeleteNonMemberAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { clearCredentials } = useAuth();
  const apiClient = useAuthApiClient();

  async function deleteAccount(password: string | null): Promise<void> {
    // A business created on another device would be deleted too, without its warning.
    const { member } = await readBody(apiClient.GET("/me"));
    if (member) throw new ApiError({ status: 409, code: "already_member" });
    await apiClient.DELETE("/me", { body: { password } });
    await clearCredentials("manual");
  }

  return (
    <AccountDeletionForm
      apiClient={apiClient}
      submitLabel={t("account.deletion.staff.submit")}
      confirmMessage={t("account.deletion.nonMember.confirmMessage")}
      onDelete={deleteAccount}
    >
      <TopicCard icon={TriangleAlert} tone="danger" title={t("account.deletion.staff.heading")}>
        <AppText color="secondaryText">{t("account.deletion.nonMember.message")}</AppText>
      </TopicCard>
    </AccountDeletionForm>
  );
}
