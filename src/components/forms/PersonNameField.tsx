import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "./TextField";

/** The user's own name, which the keyboard can fill in. */
export function PersonNameField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormTextFieldProps<Values, Output>, "label">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("auth.name")}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
