import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = spacing.gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  const layout = { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({
  align = "center",
  canWrap,
  style,
  ...layoutProps
}: LayoutProps & { canWrap?: boolean }): ReactNode {
  return (
    <Column align={align} style={[styles.row, canWrap && styles.wrap, style]} {...layoutProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  flexible: { flex: 1 },
});
