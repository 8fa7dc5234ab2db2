import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Touchable } from "@/components/Touchable";
import { Sheet } from "@/components/sheets/Sheet";
import { useDialog } from "@/contexts/dialog";
import { useColors } from "@/contexts/theme";

import { Field, type FieldProps } from "./Field";
import { PickerValue } from "./PickerValue";

interface SelectProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker: a wheel on a sheet on iOS, and a transparent dropdown over the field elsewhere. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value> & FieldProps): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { label, error } = fieldProps;
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? t("common.choose");
  const closedField = (
    <PickerValue
      text={text}
      icon={ChevronDown}
      isPlaceholder={!selectedOption}
      hasError={error !== undefined}
    />
  );

  function openWheel(): void {
    // The wheel shows its first option for an unknown value, and reports no change for it.
    const initialOption = selectedOption ?? options[0];
    if (!initialOption) return;
    showDialog(
      <WheelSheet
        label={label}
        options={options}
        value={initialOption.value}
        onChange={onChange}
      />,
    );
  }

  return (
    <Field {...fieldProps}>
      {Platform.OS === "ios" ? (
        <Touchable role="combobox" aria-label={label} aria-valuetext={text} onPress={openWheel}>
          {closedField}
        </Touchable>
      ) : (
        <View>
          <View aria-hidden>{closedField}</View>
          <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(newValue) => onChange(newValue)}
            onFocus={() => Keyboard.dismiss()}
            style={styles.dropdown}
          >
            {renderItems(options)}
          </Picker>
        </View>
      )}
    </Field>
  );
}

function WheelSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { hideDialog } = useDialog();
  const colors = useColors();
  const [draftValue, setDraftValue] = useState(value);

  function selectValue(): void {
    hideDialog();
    onChange(draftValue);
  }

  return (
    <Sheet
      title={label}
      onClose={hideDialog}
      footer={<Button label={t("common.done")} isFlexible onPress={selectValue} />}
    >
      <Picker
        accessibilityLabel={label}
        selectedValue={draftValue}
        onValueChange={setDraftValue}
        itemStyle={{ color: colors.text }}
      >
        {renderItems(options)}
      </Picker>
    </Sheet>
  );
}

function renderItems(options: SelectProps<string>["options"]): ReactNode {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

const styles = StyleSheet.create({
  // Android's screen reader skips a view whose opacity is exactly 0.
  dropdown: { ...StyleSheet.absoluteFill, width: "100%", opacity: 0.001 },
});
