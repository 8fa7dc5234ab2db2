import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { TextField } from "@/components/forms/TextField";
import { hasLineBreak, parseMenuItems } from "@/lib/packages/menuText";

import type { PackageForm } from "../packageForm";

interface NewItemFieldProps {
  form: PackageForm;
  /** How many more items fit. Further lines stay in the field, with an error. */
  remainingCount: number;
  onAdd: (texts: string[]) => void;
}

export function NewItemField({ form, remainingCount, onAdd }: NewItemFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "newItem" });

  function addItems(text: string): void {
    const items = parseMenuItems(text);
    onAdd(items.slice(0, remainingCount));
    onChange(items.slice(remainingCount).join("\n"));
    if (items.length > remainingCount) void form.trigger("newItem");
  }

  return (
    <TextField
      ref={ref}
      label={t("packages.items.newItem")}
      placeholder={t("packages.items.placeholder")}
      value={value}
      error={fieldState.error?.message}
      // A single-line input replaces pasted line breaks with spaces.
      multiline
      submitBehavior="submit"
      onChangeText={(text) => (hasLineBreak(text) ? addItems(text) : onChange(text))}
      onSubmitEditing={() => addItems(value)}
      style={styles.input}
      trailing={
        <IconButton
          icon={Plus}
          label={t("packages.items.add")}
          isTinted
          isDisabled={value.trim() === ""}
          onPress={() => addItems(value)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 62, maxHeight: 160 },
});
