import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { TextField } from "@/components/forms/TextField";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";

const REASON_KEYS = ["changedMind", "postponed", "otherVenue", "mistake"] as const;

interface CancellationReasonFieldProps {
  value: string;
  onChange: (reason: string) => void;
  error?: string;
}

export function CancellationReasonField({
  value,
  onChange,
  error,
}: CancellationReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const reasons = REASON_KEYS.map((key) => t(`bookings.cancel.reasons.${key}`));
  return (
    <Column gap={spacing.tiny}>
      <TextField
        label={t("bookings.cancel.reason")}
        placeholder={t("bookings.cancel.reasonPlaceholder")}
        value={value}
        onChangeText={onChange}
        error={error}
        returnKeyType="done"
      />
      <ChipGroup>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
