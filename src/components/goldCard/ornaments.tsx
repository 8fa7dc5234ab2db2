import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { cardColors } from "./cardTheme";

const { ornament: color } = cardColors;
const CORNER_POSITIONS: Record<string, ViewStyle> = {
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
};

export function CornerOrnaments(): ReactNode {
  return Object.entries(CORNER_POSITIONS).map(([name, position]) => (
    <View key={name} aria-hidden style={[styles.corner, position]}>
      <Svg width={34} height={34} viewBox="0 0 34 34">
        <Path d="M.6 34V14A13.4 13.4 0 0 0 14 .6h20" fill="none" stroke={color} strokeWidth={1.2} />
        <Path d="m4.5 1 3.5 3.5L4.5 8 1 4.5z" fill={color} />
      </Svg>
    </View>
  ));
}

export function DividerOrnament(): ReactNode {
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width={184} height={13} viewBox="0 0 170 12">
        <Path d="M0 6 66 5.3v1.4zM170 6l-66-.7v1.4z" fill={color} opacity={0.8} />
        <Path d="m85 0 6 6-6 6-6-6z" fill={color} />
        <Circle cx={72} cy={6} r={1.8} fill={color} />
        <Circle cx={98} cy={6} r={1.8} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", margin: 15 },
  divider: { alignItems: "center" },
});
