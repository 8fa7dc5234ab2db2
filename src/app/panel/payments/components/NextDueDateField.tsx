import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/forms/DateField";
import { useToday } from "@/contexts/clock";
import { getLatestEventDate } from "@/lib/dates";

interface NextDueDateFieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
}

export function NextDueDateField({ value, onChange }: NextDueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const hasPassed = value !== null && value < today;
  return (
    <DateField
      label={t("payments.nextDueDate")}
      hint={hasPassed ? t("payments.form.dueDatePassed") : undefined}
      value={value}
      minimumDate={today}
      maximumDate={getLatestEventDate(today)}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
