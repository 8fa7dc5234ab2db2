import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import { DateField } from "@/components/forms/DateField";
import { FieldErrorText } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";
import { SelectField } from "@/components/forms/SelectField";
import { SESSION_ICONS } from "@/constants/icons";
import { useToday } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import { HALL_SESSIONS } from "@/lib/availability/slots";
import { getLatestEventDate } from "@/lib/dates";
import { listActiveHalls } from "@/lib/halls";

import { type BookingForm, DEPENDENT_FIELDS } from "../bookingForm";

export function SlotFields({ form: { control } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const halls = useTable("halls");
  const rules = { deps: DEPENDENT_FIELDS };
  const hallId = useController({ control, name: "hallId", rules });
  const date = useController({ control, name: "date", rules });
  const session = useController({ control, name: "session", rules });
  const hall = halls.get(hallId.field.value);
  const selectableHalls = [...listActiveHalls(halls), ...(hall?.archived ? [hall] : [])];

  function selectHall(newHallId: string): void {
    const sessions = halls.get(newHallId)?.sessions;
    if (sessions?.length === 1) session.field.onChange(sessions[0]);
    hallId.field.onChange(newHallId);
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label={t("bookingForm.hall")}
          options={selectableHalls.map(({ id, name }) => ({ value: id, label: name }))}
          value={hallId.field.value}
          onChange={selectHall}
          error={hallId.fieldState.error?.message}
        />
        <DateField
          label={t("bookingForm.date")}
          value={date.field.value || null}
          onChange={date.field.onChange}
          minimumDate={today}
          maximumDate={getLatestEventDate(today)}
          error={date.fieldState.error?.message}
        />
      </FieldRow>
      <SegmentedControl
        label={t("bookingForm.session")}
        options={HALL_SESSIONS.map((value) => ({
          value,
          label: t(`common.session.${value}`),
          icon: SESSION_ICONS[value],
          isDisabled: !hall?.sessions.includes(value),
        }))}
        value={session.field.value}
        onChange={session.field.onChange}
      />
      <FieldErrorText message={session.fieldState.error?.message} />
    </>
  );
}
