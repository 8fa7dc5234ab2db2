import Calendar from "lucide-react-native/icons/calendar";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Touchable } from "@/components/Touchable";
import { Field } from "@/components/forms/Field";
import { PickerValue } from "@/components/forms/PickerValue";
import { Row } from "@/components/layout";
import { MonthPickerSheet } from "@/components/sheets/MonthPickerSheet";
import { spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useDialog } from "@/contexts/dialog";
import { useFormatters } from "@/contexts/useFormatters";
import { type DateRange, getMonth, getMonthRange } from "@/lib/months";

import { DateRangeFields } from "./DateRangeFields";

/** A whole month, or a range with dates of the user's choice. */
interface Period extends DateRange {
  isCustom: boolean;
}

export function buildMonthPeriod(month: string): Period {
  return { ...getMonthRange(month), isCustom: false };
}

interface PeriodFieldsProps extends PropsWithChildren {
  value: Period;
  onChange: (period: Period) => void;
}

/** `children` share the first row. */
export function PeriodFields({ value, onChange, children }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showDialog, hideDialog } = useDialog();
  const today = useToday();
  const label = t("availability.period");
  const text = value.isCustom
    ? t("availability.dateRange")
    : formatDate(value.dateFrom, "monthYear");

  function selectRange(range: DateRange): void {
    hideDialog();
    onChange({ ...range, isCustom: true });
  }

  function openMonthPicker(): void {
    showDialog(
      <MonthPickerSheet
        selectedMonth={getMonth(value.dateFrom)}
        minimumMonth={getMonth(today)}
        footer={
          <Button
            label={t("availability.chooseRange")}
            icon={CalendarRange}
            variant="tinted"
            isFlexible
            onPress={() => selectRange(value)}
          />
        }
        onSelect={(month) => onChange(buildMonthPeriod(month))}
      />,
    );
  }

  return (
    <>
      <Row gap={spacing.small} align="flex-start">
        <View style={children ? styles.sharedWidth : styles.fullWidth}>
          <Field label={label}>
            <Touchable aria-label={`${label}: ${text}`} onPress={openMonthPicker}>
              <PickerValue text={text} icon={Calendar} isPlaceholder={false} hasError={false} />
            </Touchable>
          </Field>
        </View>
        {children}
      </Row>
      {value.isCustom && <DateRangeFields value={value} onChange={selectRange} />}
    </>
  );
}

const styles = StyleSheet.create({
  // With `flex`, Yoga would add a share of the row on top of `minWidth`.
  sharedWidth: { width: "49%", minWidth: 160 },
  fullWidth: { flex: 1 },
});
