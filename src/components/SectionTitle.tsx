import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import { convertToUpperCase } from "@/lib/text";

import { AppText } from "./AppText";

interface SectionTitleProps {
  title: string;
  /** Adds the margins of a title that stands between cards instead of inside one. */
  isInset?: boolean;
}

export function SectionTitle({ title, isInset }: SectionTitleProps): ReactNode {
  const { language } = useFormatters();
  return (
    <AppText
      role="heading"
      aria-label={title}
      variant="overline"
      color="secondaryText"
      style={[styles.title, isInset && styles.inset]}
    >
      {convertToUpperCase(title, language)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  inset: { marginTop: spacing.tiny, marginHorizontal: spacing.tiny },
});
