import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent } from "react";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import type { DatePicker, DatePickerProps } from "./types";

const MONDAY = 1;

interface NativeDateProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** Native pickers use instants in the device's time zone; converting through UTC shifts the day. */
function getNativeDateProps(props: DatePickerProps): NativeDateProps {
  const { value, minimumDate, maximumDate, onChange } = props;
  return {
    // Noon exists on every day; a daylight saving change can skip midnight.
    value: parseISO(`${value}T12:00`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
    onValueChange: (_event, date) => onChange(lightFormat(date, "yyyy-MM-dd")),
  };
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getNativeDateProps(props)}
      mode="date"
      display="inline"
      accessibilityLabel={props.label}
      // iOS has no `firstDayOfWeek`. The week starts on Monday in both of these locales.
      locale={props.language === "tr" ? "tr_TR" : "en_GB"}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      style={styles.inlinePicker}
    />
  );
}

/** Opens the dialog once. `<DateTimePicker>` resets its selection whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const reportChange = useEffectEvent((date: string) => props.onChange(date));
  const reportDismissal = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeDateProps({ ...props, onChange: reportChange }),
      mode: "date",
      firstDayOfWeek: MONDAY,
      onDismiss: reportDismissal,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

export const datePicker: DatePicker =
  Platform.OS === "android"
    ? { presentation: "dialog", Component: AndroidDatePicker }
    : { presentation: "inline", Component: IosDatePicker };

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: "center" },
});
