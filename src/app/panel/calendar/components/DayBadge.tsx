import ArrowUp from "lucide-react-native/icons/arrow-up";
import Hourglass from "lucide-react-native/icons/hourglass";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { useColors } from "@/contexts/theme";

import type { DayBadgeKind } from "../useMonthDays";

const BADGES = {
  expiring: { Glyph: Hourglass, background: "danger", foreground: "onDanger" },
  pending: { Glyph: ArrowUp, background: "action", foreground: "onAction" },
  failed: { Glyph: X, background: "danger", foreground: "onDanger" },
} as const;

export function DayBadge({ kind }: { kind: DayBadgeKind }): ReactNode {
  const colors = useColors();
  const { Glyph, background, foreground } = BADGES[kind];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Glyph size={9} strokeWidth={3} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 15,
    height: 15,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
