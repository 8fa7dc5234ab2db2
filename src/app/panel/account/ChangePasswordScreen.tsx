import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorBanner } from "@/components/ErrorBanner";
import { NewPasswordField, useNewPasswordForm } from "@/components/forms/NewPasswordField";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { useAuth, useCredentials } from "@/contexts/auth";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";

import { ReauthenticationCard } from "./components/ReauthenticationCard";
import { useReauthentication } from "./useReauthentication";

export function ChangePasswordScreen({
  navigation,
}: PanelScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useCredentials().user;
  const { refreshAccount } = useAuth();
  const { apiClient } = useSyncEngine();
  const { showSuccess } = useToast();
  const reauthentication = useReauthentication(apiClient);
  const form = useNewPasswordForm();
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const request = useFormRequest(form, ({ password }) =>
    reauthentication.runWithProof(async (currentPassword) => {
      await apiClient.PUT("/me/password", { body: { password, currentPassword } });
      void Promise.allSettled([refreshAccount()]);
      showSuccess(t("auth.newPassword.saved"));
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(hasPassword ? "account.password.change" : "account.password.set")}
      footer={
        <Button
          label={t("account.password.save")}
          isFlexible
          isBusy={request.isPending}
          isDisabled={reauthentication.method === null}
          onPress={request.sendRequest}
        />
      }
    >
      <ScreenScroll>
        <ReauthenticationCard
          reauthentication={reauthentication}
          onNext={() => form.setFocus("password")}
        />
        <Card>
          <NewPasswordField form={form} onSubmit={request.sendRequest} />
        </Card>
        <ErrorBanner error={request.error} />
      </ScreenScroll>
    </Screen>
  );
}
