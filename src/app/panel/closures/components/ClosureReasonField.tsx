import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { TextField } from "@/components/forms/TextField";

import type { ClosureFormValues } from "../closureForm";

const COMMON_REASONS = ["repairs", "ramadan", "holiday"] as const;

export function ClosureReasonField({
  control,
}: {
  control: Control<ClosureFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "reason" });
  const reasons = COMMON_REASONS.map((name) => t(`closures.reasons.${name}`));
  return (
    <Card>
      <TextField
        label={t("closures.form.reason")}
        placeholder={t("closures.form.reasonPlaceholder")}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        returnKeyType="done"
      />
      <ChipGroup>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
