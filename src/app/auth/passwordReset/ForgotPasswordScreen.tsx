import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFormRequest } from "@/components/forms/useFormRequest";
import { emailSchema } from "@/lib/auth/schemas";

import { useOpenCodeScreen } from "../code/useOpenCodeScreen";
import { AuthLayout } from "../components/AuthLayout";
import { EmailField } from "../components/EmailField";
import { SubmitButton } from "../components/SubmitButton";
import type { AuthScreenProps } from "../routes";

const emailFormSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ route }: AuthScreenProps<"ForgotPassword">): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: route.params.email },
  });
  const request = useFormRequest(form, useOpenCodeScreen({ isPasswordReset: true }));

  return (
    <AuthLayout title={t("auth.reset.title")} description={t("auth.reset.description")}>
      <EmailField
        control={form.control}
        name="email"
        autoFocus={route.params.email === ""}
        returnKeyType="send"
        onSubmitEditing={() => void request.sendRequest()}
      />
      <SubmitButton label={t("auth.reset.sendCode")} request={request} />
    </AuthLayout>
  );
}
