import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, radii, sizes, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isTinted?: boolean;
  accessibilityLabel?: string;
}

/** A small action, such as "Change" or "Today", inside a full-size touch target. */
export function TextButton({
  label,
  onPress,
  color = "action",
  isTinted,
  accessibilityLabel = label,
}: TextButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={isTinted && styles.tinted}>
        <AppText variant="label" color={color} align="center">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  tinted: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 7,
    borderRadius: radii.input,
    backgroundColor: colors.actionTint,
  },
}));
