import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MIN_PASSWORD_LENGTH } from "@/constants/limits";
import { newPasswordSchema } from "@/lib/auth/schemas";

import { PasswordField } from "./PasswordField";

const formSchema = z.object({ password: newPasswordSchema });

type NewPasswordForm = UseFormReturn<z.infer<typeof formSchema>, unknown>;

export function useNewPasswordForm(): NewPasswordForm {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { password: "" } });
}

interface NewPasswordFieldProps {
  form: NewPasswordForm;
  autoFocus?: boolean;
  onSubmit: () => unknown;
}

export function NewPasswordField({ form, autoFocus, onSubmit }: NewPasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      control={form.control}
      name="password"
      label={t("auth.newPassword.label")}
      hint={t("auth.newPassword.hint", { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
