import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { Field } from "@/components/forms/Field";
import { useTable } from "@/contexts/store";
import type { Slot } from "@/lib/availability/slots";
import { joinDetails } from "@/lib/text";

interface AlternativeChipsProps {
  slots: readonly Slot[];
  onSelect: (slot: Slot) => void;
}

export function AlternativeChips({ slots, onSelect }: AlternativeChipsProps): ReactNode {
  const { t } = useTranslation();
  const halls = useTable("halls");
  if (slots.length === 0) return null;
  return (
    <Field label={t("bookingForm.conflict.alternatives")}>
      <ChipGroup>
        {slots.map((slot) => (
          <Chip
            key={`${slot.hallId}/${slot.session}`}
            label={joinDetails([t(`common.session.${slot.session}`), halls.get(slot.hallId)?.name])}
            isSelected={false}
            onPress={() => onSelect(slot)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
