import { useContext } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";

import { FooterHeightContext } from "./Screen";

/** Returns the gutters of a screen's scrolling content, which clears the safe area if no footer does. */
export function useContentStyle(keyboardHeight = 0): ViewStyle {
  const hasFooter = useContext(FooterHeightContext) > 0;
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap - spacing.tiny,
    paddingBottom: spacing.large + (hasFooter ? 0 : insets.bottom) + keyboardHeight,
  };
}
