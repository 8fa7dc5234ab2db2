import type { ReactNode } from "react";
import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SessionsField } from "@/components/forms/SessionsField";
import { FormTextField } from "@/components/forms/TextField";

import type { HallFormInput } from "../hallForm";

/** The fields of `hallFormSchema`, for the form of the enclosing `FormProvider`. */
export function HallInputs(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<HallFormInput>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("halls.name")}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("capacity")}
      />
      <FormTextField
        control={control}
        name="capacity"
        label={t("halls.capacity")}
        hint={t("halls.capacityHint")}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="sessions"
        render={({ field, fieldState }) => (
          <SessionsField
            label={t("halls.sessions")}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
