import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { Field, type FieldProps, InputFrame } from "./Field";

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, "onFocus" | "onBlur"> {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isFlexible,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <InputFrame isFocused={isFocused} hasError={error !== undefined}>
        {leading}
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` whose value, error and focus belong to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, textAlignVertical: "top" },
});
