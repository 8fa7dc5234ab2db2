import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AppText } from "@/components/AppText";
import { ErrorBanner } from "@/components/ErrorBanner";
import { TextButton } from "@/components/TextButton";
import { CodeField } from "@/components/forms/CodeField";
import { ResendCodeButton } from "@/components/forms/ResendCodeButton";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { Row } from "@/components/layout";
import { useAuth } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { useToast } from "@/contexts/toast";
import { useRequest } from "@/contexts/useRequest";
import { CodeVerifier } from "@/lib/auth/CodeVerifier";
import { CODE_LENGTH, requestCode } from "@/lib/auth/mailedCodes";
import { mailedCodeSchema } from "@/lib/auth/schemas";

import { AuthLayout } from "../components/AuthLayout";
import { SubmitButton } from "../components/SubmitButton";
import type { AuthScreenProps } from "../routes";
import { useAuthApiClient } from "../useAuthApiClient";

const codeFormSchema = z.object({ code: mailedCodeSchema });

export function CodeScreen({ route, navigation }: AuthScreenProps<"Code">): ReactNode {
  const { t } = useTranslation();
  const { codeRequest, challengeId, isPasswordReset } = route.params;
  const { device, haptics } = useServices();
  const { signIn } = useAuth();
  const { showSuccess } = useToast();
  const apiClient = useAuthApiClient();
  const [verifier] = useState(() => new CodeVerifier(apiClient));
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control: form.control, name: "code" });
  const hasNewPassword = "password" in codeRequest && Boolean(codeRequest.password);

  function showRefusal(message: string): void {
    haptics.playError();
    form.setValue("code", "");
    form.setError("code", { message });
  }

  const verifyRequest = useFormRequest(form, async ({ code }) => {
    const result = await verifier.verifyCode({ challengeId, code, deviceName: device.name });
    if (result.status !== "verified") showRefusal(t(`auth.code.errors.${result.status}`));
    else if (isPasswordReset) navigation.replace("NewPassword", { token: result.token });
    else await signIn(result.token);
  });

  const resendRequest = useRequest(async () => {
    navigation.setParams({ challengeId: await requestCode(apiClient, codeRequest) });
    form.reset();
    verifyRequest.clearError();
    showSuccess(t("auth.code.resent"));
  });

  function changeCode(code: string): void {
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) void verifyRequest.sendRequest();
  }

  return (
    <AuthLayout
      title={t("auth.code.title")}
      description={
        <>
          {t("auth.code.description")}
          {"\n"}
          <AppText variant="bodyStrong">{codeRequest.email}</AppText>
        </>
      }
    >
      <CodeField value={field.value} onChange={changeCode} error={fieldState.error?.message} />
      <SubmitButton label={t("auth.continue")} request={verifyRequest} />
      {hasNewPassword && (
        <AppText variant="caption" color="secondaryText">
          {t("auth.code.existingAccount")}
        </AppText>
      )}
      <ErrorBanner error={resendRequest.error} />
      <Row justify="space-between" gap={0} canWrap>
        <ResendCodeButton key={challengeId} request={resendRequest} />
        <TextButton label={t("auth.code.changeAddress")} onPress={() => navigation.goBack()} />
      </Row>
    </AuthLayout>
  );
}
