import { type ReactNode, useContext, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/sheets/Sheet";
import { useDialog } from "@/contexts/dialog";
import { useServices } from "@/contexts/services";
import { ColorSchemeContext, useColors } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";

interface DatePickerRequest {
  label: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
}

/** Returns a function that opens the platform's date picker. */
export function useDatePicker(): (request: DatePickerRequest) => void {
  const { showDialog } = useDialog();
  return (request) => showDialog(<DatePickerDialog {...request} />);
}

function clampDate(date: string, minimumDate = date, maximumDate = date): string {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

function DatePickerDialog({ initialDate, onSelect, ...request }: DatePickerRequest): ReactNode {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const { hideDialog } = useDialog();
  const [date, setDate] = useState(
    clampDate(initialDate, request.minimumDate, request.maximumDate),
  );
  const pickerProps = {
    ...request,
    value: date,
    language: useFormatters().language,
    colorScheme: useContext(ColorSchemeContext),
    accentColor: useColors().action,
    onDismiss: hideDialog,
  };

  function selectDate(selectedDate: string): void {
    hideDialog();
    onSelect(selectedDate);
  }

  if (datePicker.presentation === "dialog") {
    return <datePicker.Component {...pickerProps} onChange={selectDate} />;
  }
  return (
    <Sheet
      title={request.label}
      onClose={hideDialog}
      footer={<Button label={t("common.done")} isFlexible onPress={() => selectDate(date)} />}
    >
      <datePicker.Component {...pickerProps} onChange={setDate} />
    </Sheet>
  );
}
