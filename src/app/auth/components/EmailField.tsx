import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "@/components/forms/TextField";

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormTextFieldProps<Values, Output>, "label">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
