import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { brand, radii, spacing } from "@/constants/theme";

import { cardColors } from "./cardTheme";
import { CornerOrnaments } from "./ornaments";

const FRAME_WIDTH = 2;

/** The gold border, dark face and corner ornaments of a card. */
export function GoldFrame({
  isCompact,
  children,
}: PropsWithChildren<{ isCompact?: boolean }>): ReactNode {
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={brand.cardFrameGradient}
        locations={[0, 0.35, 0.62, 1]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.frame}
      >
        <LinearGradient
          colors={brand.cardFaceGradient}
          start={[0.35, 0]}
          end={[0.65, 1]}
          style={[styles.face, isCompact && styles.compactFace]}
        >
          <View style={styles.innerBorder} />
          <CornerOrnaments />
          {children}
        </LinearGradient>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: `0 3px 10px ${cardColors.shadow}` },
  frame: { padding: FRAME_WIDTH, borderRadius: radii.card },
  face: {
    gap: spacing.small,
    paddingHorizontal: 28,
    paddingVertical: 36,
    borderRadius: radii.card - FRAME_WIDTH,
  },
  compactFace: { gap: 6, paddingHorizontal: 36, paddingVertical: spacing.section },
  innerBorder: {
    ...StyleSheet.absoluteFill,
    margin: 9,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: cardColors.innerBorder,
  },
});
