import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/forms/DateField";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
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
    <Row gap={spacing.small} align="flex-start">
      <DateField
        label={t("availability.dateFrom")}
        value={dateFrom}
        minimumDate={today}
        maximumDate={getLatestEventDate(today)}
        isFlexible
        onChange={(date) => onChange(moveRangeStart(value, date))}
      />
      <DateField
        label={t("availability.dateTo")}
        value={value.dateTo}
        hint={t("availability.rangeLimit")}
        minimumDate={dateFrom}
        maximumDate={getLatestRangeEnd(dateFrom)}
        isFlexible
        onChange={(dateTo) => onChange({ dateFrom, dateTo })}
      />
    </Row>
  );
}
