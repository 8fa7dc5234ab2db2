import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NewPasswordField, useNewPasswordForm } from "@/components/forms/NewPasswordField";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { useAuth } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { useToast } from "@/contexts/toast";
import { createApiClient } from "@/lib/api/apiClient";
import { ignoreErrorCode } from "@/lib/api/ignoreErrorCode";

import { AuthLayout } from "../components/AuthLayout";
import { SubmitButton } from "../components/SubmitButton";
import type { AuthScreenProps } from "../routes";

export function NewPasswordScreen({
  route,
  navigation,
}: AuthScreenProps<"NewPassword">): ReactNode {
  const { t } = useTranslation();
  const { token } = route.params;
  const { server } = useServices();
  const { signIn } = useAuth();
  const { showSuccess, showError } = useToast();
  const form = useNewPasswordForm();

  const request = useFormRequest(form, async (body) => {
    const response = await ignoreErrorCode(
      "reauthentication_required",
      createApiClient(server, { token }).PUT("/me/password", { body }),
    );
    if (response === null) {
      showError(t("auth.reset.codeExpired"));
      navigation.goBack();
      return;
    }
    await signIn(token);
    showSuccess(t("auth.newPassword.saved"));
  });

  return (
    <AuthLayout title={t("auth.newPassword.title")}>
      <NewPasswordField form={form} autoFocus onSubmit={request.sendRequest} />
      <SubmitButton label={t("auth.newPassword.submit")} request={request} />
    </AuthLayout>
  );
}
