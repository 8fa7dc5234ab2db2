import { type ReactNode, type Ref, useContext } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { spacing } from "@/constants/theme";
import { MAX_FONT_SCALE, textStyles } from "@/constants/typography";
import { ColorSchemeContext, createStylesHook, useColors } from "@/contexts/theme";

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A frameless input in the theme's font and colours that fills its row. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useContext(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.action}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.gap,
    color: colors.text,
    // The frame around the input shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
