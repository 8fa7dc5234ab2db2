import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { spacing } from "@/constants/theme";

import { FormTextField, type FormTextFieldProps } from "./TextField";

interface PasswordFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  autoComplete: "current-password" | "new-password";
}

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: PasswordFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            size={18}
            color="secondaryText"
            label={t(isVisible ? "auth.hidePassword" : "auth.showPassword")}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.gutter },
});
