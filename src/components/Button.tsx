import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useRef, useState } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";

import { type ColorName, radii, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/contexts/theme";

import { AppText } from "./AppText";
import { GoldFill } from "./GoldFill";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Larger text needs the icon's room, or a word breaks in a row of two buttons. */
const MAX_FONT_SCALE_WITH_ICON = 1.35;

const VARIANT_COLORS = {
  primary: { background: "action", foreground: "onAction" },
  secondary: { background: "surface", foreground: "action" },
  tinted: { background: "actionTint", foreground: "action" },
  option: { background: "optionTint", foreground: "optionText" },
  danger: { background: "danger", foreground: "onDanger" },
  dangerTinted: { background: "dangerTint", foreground: "danger" },
  gold: { background: "surface", foreground: "onGold" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isDisabled,
  isFlexible,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isPendingRef = useRef(false);
  const { fontScale } = useWindowDimensions();
  const hasSpinner = isBusy || isPending;
  const hasRoomForIcon = !hasSpinner && fontScale <= MAX_FONT_SCALE_WITH_ICON;

  function runAction(): void {
    if (isBusy || isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={hasSpinner}
      disabled={isDisabled}
      onPress={runAction}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === "secondary" && { borderWidth: 1, borderColor: colors.border },
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {variant === "gold" && <GoldFill />}
      {hasSpinner && <ActivityIndicator color={colors[foreground]} />}
      {hasRoomForIcon && icon && <Icon icon={icon} size={18} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
    overflow: "hidden",
  },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
