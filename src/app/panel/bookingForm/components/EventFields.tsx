import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormTextField } from "@/components/forms/TextField";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";

import type { BookingForm } from "../bookingForm";

import { EventTypeField } from "./EventTypeField";

export function EventFields({ form: { control } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { field: eventType } = useController({ control, name: "eventType" });
  const hall = useTable("halls").get(useWatch({ control, name: "hallId" }));

  return (
    <FieldRow>
      <EventTypeField value={eventType.value} onChange={eventType.onChange} />
      <FormTextField
        control={control}
        name="guestCount"
        label={t("bookingForm.guestCount")}
        inputMode="numeric"
        returnKeyType="done"
        trailing={
          hall && (
            <AppText variant="caption" color="secondaryText">
              {t("bookingForm.capacity", { capacity: formatInteger(hall.capacity) })}
            </AppText>
          )
        }
      />
    </FieldRow>
  );
}
