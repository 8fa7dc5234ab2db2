import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { brand } from "@/constants/theme";

/** Fills its parent with gold. The parent clips it with `overflow: "hidden"`. */
export function GoldFill(): ReactNode {
  return (
    <LinearGradient
      colors={brand.goldGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
