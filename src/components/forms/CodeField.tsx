import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/layout";
import { radii } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";
import { CODE_LENGTH, parseCodeInput } from "@/lib/auth/mailedCodes";

import { AppTextInput } from "./AppTextInput";
import { Field } from "./Field";

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** A mailed code, drawn as one box per digit under a single input that takes paste and autofill. */
export function CodeField({ value, onChange, error }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function changeCode(text: string): void {
    const code = parseCodeInput(text, value);
    if (code !== value) onChange(code);
  }

  return (
    <Field label={t("auth.code.label")} hint={t("auth.code.hint")} error={error}>
      <View>
        <Row aria-hidden gap={6}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <AppText variant="title">{value.charAt(index)}</AppText>
            </View>
          ))}
        </Row>
        <AppTextInput
          aria-label={t("auth.code.label")}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.action },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches, and so shows no paste menu, to a view with an opacity under 0.01.
  input: { ...StyleSheet.absoluteFill, color: "transparent", opacity: 0.02 },
}));
