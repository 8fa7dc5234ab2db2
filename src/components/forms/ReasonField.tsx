import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";

import { type FormTextFieldProps, TextField } from "./TextField";

interface ReasonFieldProps<Values extends FieldValues, Output> extends Pick<
  FormTextFieldProps<Values, Output>,
  "control" | "name" | "label"
> {
  /** Shown as chips that fill the field. */
  commonReasons: readonly string[];
}

export function ReasonField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  commonReasons,
}: ReasonFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  return (
    <Column gap={spacing.tiny}>
      <TextField
        label={label}
        placeholder={t("common.reasonPlaceholder")}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        returnKeyType="done"
      />
      <ChipGroup>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
