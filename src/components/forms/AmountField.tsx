import { type ReactNode, useRef, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { StyleSheet, type TextInputSelectionChangeEvent } from "react-native";

import { AppText } from "@/components/AppText";
import { spacing } from "@/constants/theme";
import { fonts } from "@/constants/typography";
import { useFormatters } from "@/contexts/useFormatters";
import { formatEditedText, getCaretIndex, isFieldText } from "@/lib/money/amountEditing";
import { optionalAmountSchema } from "@/lib/money/amountSchemas";

import { TextField, type TextFieldProps } from "./TextField";

/** Longer than any spelling of the largest amount. */
const MAX_TEXT_LENGTH = 40;

interface BaseAmountFieldProps extends Omit<TextFieldProps, "value" | "onChange" | "onChangeText"> {
  isLarge?: boolean;
}

interface AmountFieldProps extends BaseAmountFieldProps {
  /** The field's text, which the schemas in `lib/money/amountSchemas.ts` read as kuruş. */
  value: string;
  onChange: (text: string) => void;
}

/** A lira input that groups digits as the user types. */
export function AmountField({
  value,
  onChange,
  error,
  isLarge,
  ...fieldProps
}: AmountFieldProps): ReactNode {
  const { language } = useFormatters();
  const caretIndexRef = useRef(Infinity);
  const lastEditRef = useRef({ text: "", typedText: "" });
  // Replacing the text moves the caret, so it is controlled from an edit until it next moves.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const spellingError = isFieldText(value, language)
    ? undefined
    : optionalAmountSchema.safeParse(value).error?.issues[0]?.message;

  /** Keeps the user's own separators for as long as they only append to the text. */
  function getTypedText(newText: string): string {
    const lastEdit = lastEditRef.current;
    const isAppended = lastEdit.text === value && newText.startsWith(value);
    return isAppended ? lastEdit.typedText + newText.slice(value.length) : newText;
  }

  function changeText(newText: string): void {
    const typedText = getTypedText(newText);
    const text = formatEditedText({ oldText: value, newText, typedText }, language);
    const oldCaretIndex = caretIndexRef.current;
    const index = getCaretIndex(
      { oldText: value, oldCaretIndex, newText, formattedText: text },
      language,
    );
    const isAtEnd = index === text.length;
    lastEditRef.current = { text, typedText };
    caretIndexRef.current = index;
    setSelection(isAtEnd ? undefined : { start: index, end: index });
    onChange(text);
  }

  function trackCaret({ nativeEvent }: TextInputSelectionChangeEvent): void {
    caretIndexRef.current = nativeEvent.selection.end;
    setSelection(undefined);
  }

  return (
    <TextField
      value={value}
      error={spellingError ?? error}
      selection={selection}
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      autoComplete="off"
      autoCorrect={false}
      placeholder="0"
      onChangeText={changeText}
      onSelectionChange={trackCaret}
      style={isLarge && styles.large}
      leading={
        <AppText
          aria-hidden
          variant="input"
          color={value === "" ? "secondaryText" : "text"}
          style={[styles.currency, isLarge && styles.large]}
        >
          ₺
        </AppText>
      }
      {...fieldProps}
    />
  );
}

interface FormAmountFieldProps<Values extends FieldValues, Output> extends BaseAmountFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An `AmountField` whose value, error and focus belong to a react-hook-form field. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const error = fieldState.error?.message;
  return <AmountField ref={ref} value={value} onChange={onChange} error={error} {...fieldProps} />;
}

const styles = StyleSheet.create({
  currency: { marginRight: -spacing.tiny },
  large: { fontFamily: fonts.bold, fontSize: 26 },
});
