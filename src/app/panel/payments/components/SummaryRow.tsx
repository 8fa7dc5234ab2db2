import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/layout";
import { type ColorName, spacing } from "@/constants/theme";

interface SummaryRowProps {
  label: string;
  value: string;
  /** Marks the row as the result of those above it. */
  resultColor?: ColorName;
}

export function SummaryRow({ label, value, resultColor }: SummaryRowProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap={0}
      justify="space-between"
      canWrap
      style={styles.row}
    >
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant={resultColor ? "heading" : "bodyStrong"} color={resultColor}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.gap },
});
