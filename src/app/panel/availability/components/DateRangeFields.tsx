import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/FieldRow";
import { useToday } from "@/contexts/clock";
import { getLatestRangeEnd, moveRangeStart } from "@/lib/availability/searchRange";
import { getLatestEventDate } from "@/lib/dates";
import type { DateRange } from "@/lib/months";

interface DateRangeFieldsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ value, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dateFrom = value.dateFrom < today ? today : value.dateFrom;
  return (
    <FieldRow>
      <DateField
        label={t("availability.dateFrom")}
        value={dateFrom}
        minimumDate={today}
        maximumDate={getLatestEventDate(today)}
        onChange={(date) => onChange(moveRangeStart(value, date))}
      />
      <DateField
        label={t("availability.dateTo")}
        value={value.dateTo}
        hint={t("availability.rangeLimit")}
        minimumDate={dateFrom}
        maximumDate={getLatestRangeEnd(dateFrom)}
        onChange={(dateTo) => onChange({ dateFrom, dateTo })}
      />
    </FieldRow>
  );
}
