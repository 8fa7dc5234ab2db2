import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";

import { InputFrame } from "./Field";

interface PickerValueProps {
  text: string;
  icon: LucideIcon;
  isPlaceholder: boolean;
  hasError: boolean;
}

/** The closed state of a date or select field. */
export function PickerValue({ text, icon, isPlaceholder, hasError }: PickerValueProps): ReactNode {
  return (
    <InputFrame hasError={hasError}>
      <AppText
        variant="input"
        color={isPlaceholder ? "secondaryText" : "text"}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon icon={icon} size={18} color="secondaryText" />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
