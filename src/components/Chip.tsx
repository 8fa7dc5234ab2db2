import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";
import { useServices } from "@/contexts/services";
import { createStylesHook } from "@/contexts/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Row } from "./layout";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  /** "checkbox" where several chips can be selected at once. */
  role?: "radio" | "checkbox";
}

export function Chip({ label, isSelected, onPress, icon, role = "radio" }: ChipProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const color = isSelected ? "onAction" : "text";

  function selectChip(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectChip}
      style={styles.target}
    >
      <Row gap={6} style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    minHeight: 38,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { maxWidth: 200 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -3 },
  scrollerContent: { gap: spacing.small, paddingHorizontal: spacing.gutter },
}));
