import type { CSSProperties, ReactElement } from "react";

import type { DatePickerProps } from "@/services/types";

export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      required
      aria-label={props.label}
      lang={props.language}
      // Uncontrolled, because a partly typed date is invalid and must stay in the field.
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => {
        if (target.validity.valid) props.onChange(target.value);
      }}
      style={{ ...inputStyle, colorScheme: props.colorScheme, borderColor: props.accentColor }}
    />
  );
}

const inputStyle: CSSProperties = {
  height: 48,
  paddingInline: 14,
  borderWidth: 1,
  borderStyle: "solid",
  borderRadius: 10,
  background: "transparent",
  font: "16px system-ui",
};
