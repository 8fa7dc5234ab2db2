import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, radii } from "@/constants/theme";
import { createStylesHook, useColors } from "@/contexts/theme";

import { GoldFill } from "./GoldFill";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** The bar is gold without it. */
  color?: ColorName;
}

export function ProgressBar({ label, progress, color }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%` },
          color && { backgroundColor: colors[color] },
        ]}
      >
        {!color && <GoldFill />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.freeMarker },
  bar: { flex: 1, borderRadius: radii.pill, overflow: "hidden" },
}));
