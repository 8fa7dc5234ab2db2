import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { sizes } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";

import { Field, type FieldProps } from "./Field";
import { PickerValue } from "./PickerValue";
import { useDatePicker } from "./useDatePicker";

interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const openDatePicker = useDatePicker();
  const { label, error } = fieldProps;
  const placeholder = t(onClear ? "common.none" : "common.choose");
  const text = value === null ? placeholder : formatDate(value, "shortDate");
  const canClear = onClear !== undefined && value !== null;

  function pickDate(): void {
    openDatePicker({
      label,
      initialDate: value ?? today,
      minimumDate,
      maximumDate,
      onSelect: onChange,
    });
  }

  return (
    <Field {...fieldProps}>
      <View>
        <Touchable aria-label={`${label}: ${text}`} onPress={pickDate}>
          <PickerValue
            text={text}
            icon={canClear ? X : Calendar}
            isPlaceholder={value === null}
            hasError={error !== undefined}
          />
        </Touchable>
        {canClear && (
          <Touchable
            aria-label={`${t("common.clear")}: ${label}`}
            onPress={onClear}
            style={styles.clearTarget}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  clearTarget: { position: "absolute", top: 0, right: 0, bottom: 0, width: sizes.touchTarget },
});
