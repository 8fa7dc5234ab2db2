import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EventTypeField } from "@/app/panel/bookingForm/components/EventTypeField";
import { ClientPicker } from "@/app/panel/clients/components/ClientPicker";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormTextField } from "@/components/forms/TextField";

import type { WaitlistFormInput, WaitlistFormOutput } from "../waitlistForm";

interface WaitlistFieldsProps {
  control: Control<WaitlistFormInput, unknown, WaitlistFormOutput>;
}

export function WaitlistFields({ control }: WaitlistFieldsProps): ReactNode {
  const { t } = useTranslation();
  const client = useController({ control, name: "client" });
  const eventType = useController({ control, name: "eventType" });
  return (
    <>
      <ClientPicker
        value={client.field.value}
        onChange={client.field.onChange}
        isInvalid={client.fieldState.invalid}
      />
      <Card>
        <FieldRow>
          <EventTypeField value={eventType.field.value} onChange={eventType.field.onChange} />
          <FormTextField
            control={control}
            name="guestCount"
            label={t("waitlist.form.guestCount")}
            placeholder={t("waitlist.form.optional")}
            inputMode="numeric"
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="notes"
          label={t("common.notes")}
          placeholder={t("waitlist.form.notesPlaceholder")}
          multiline
        />
        <AppText variant="caption" color="secondaryText">
          {t("waitlist.form.hint")}
        </AppText>
      </Card>
    </>
  );
}
