import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type ColorName, radii, sizes, spacing } from "@/constants/theme";
import { createStylesHook, useColors } from "@/contexts/theme";

import { Touchable } from "./Touchable";

interface CardProps extends PropsWithChildren {
  stripeColor?: ColorName;
  /** An outlined section, for use on a sheet or inside another card. */
  isMuted?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  stripeColor,
  isMuted,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const cardStyle = [
    styles.card,
    isMuted ? styles.muted : styles.raised,
    stripeColor && styles.striped,
    style,
  ];
  const content = (
    <>
      {stripeColor && (
        <View style={styles.stripeClip}>
          <View style={[styles.stripe, { backgroundColor: colors[stripeColor] }]} />
        </View>
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: spacing.card, gap: spacing.gap, borderRadius: radii.card },
  raised: { backgroundColor: colors.surface, boxShadow: `0 1px 8px ${colors.shadow}` },
  muted: {
    borderWidth: 1,
    borderRadius: radii.section,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  striped: { paddingLeft: spacing.card + sizes.stripe },
  stripeClip: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    overflow: "hidden",
    pointerEvents: "none",
  },
  stripe: { flex: 1, width: sizes.stripe },
}));
