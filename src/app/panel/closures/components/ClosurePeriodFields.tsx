import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/FieldRow";
import { SelectField } from "@/components/forms/SelectField";
import { SessionsField } from "@/components/forms/SessionsField";
import { useToday } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import { getLatestEventDate } from "@/lib/dates";
import { listActiveHalls } from "@/lib/halls";

import type { ClosureFormValues } from "../closureForm";

const ALL_HALLS = "all";

export function ClosurePeriodFields({
  control,
}: {
  control: Control<ClosureFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const latestDate = getLatestEventDate(today);
  const halls = listActiveHalls(useTable("halls"));
  const hallId = useController({ control, name: "hallId" });
  const dateFrom = useController({ control, name: "dateFrom" });
  const dateTo = useController({ control, name: "dateTo" });
  const sessions = useController({ control, name: "sessions" });

  function setFirstDate(date: string): void {
    dateFrom.field.onChange(date);
    if (dateTo.field.value < date) dateTo.field.onChange(date);
  }

  return (
    <Card>
      <SelectField
        label={t("closures.form.hall")}
        options={[
          { value: ALL_HALLS, label: t("common.allHalls") },
          ...halls.map((hall) => ({ value: hall.id, label: hall.name })),
        ]}
        value={hallId.field.value ?? ALL_HALLS}
        onChange={(value) => hallId.field.onChange(value === ALL_HALLS ? null : value)}
      />
      <FieldRow>
        <DateField
          label={t("closures.form.dateFrom")}
          value={dateFrom.field.value}
          onChange={setFirstDate}
          minimumDate={today}
          maximumDate={latestDate}
        />
        <DateField
          label={t("closures.form.dateTo")}
          value={dateTo.field.value}
          onChange={dateTo.field.onChange}
          minimumDate={dateFrom.field.value}
          maximumDate={latestDate}
          error={dateTo.fieldState.error?.message}
        />
      </FieldRow>
      <SessionsField
        label={t("closures.form.sessions")}
        value={sessions.field.value}
        onChange={sessions.field.onChange}
        hint={t("closures.form.hint")}
        error={sessions.fieldState.error?.message}
      />
    </Card>
  );
}
