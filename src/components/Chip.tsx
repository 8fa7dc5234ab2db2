import type { LucideIcon } from "lucide-react-native";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { type LayoutRectangle, ScrollView, useWindowDimensions } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";
import { useServices } from "@/contexts/services";
import { createStylesHook } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Row } from "./layout";

const RevealChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  /** The number of records that a filter chip selects. */
  count?: number;
  /** "checkbox" where several chips can be selected at once. */
  role?: "radio" | "checkbox";
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  count,
  role = "radio",
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatInteger } = useFormatters();
  const countText = count === undefined ? null : formatInteger(count);
  const color = isSelected ? "onAction" : "text";
  const revealChip = useContext(RevealChipContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (isSelected && layout) revealChip?.(layout);
  }, [isSelected, layout, revealChip]);

  function selectChip(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={countText === null ? label : `${label} ${countText}`}
      aria-checked={isSelected}
      onPress={selectChip}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={styles.target}
    >
      <Row gap={6} style={[styles.chip, icon && styles.iconChip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {countText !== null && (
          <AppText variant="caption" color={isSelected ? "onAction" : "secondaryText"}>
            {countText}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen, and to a newly selected chip. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealChip = useCallback(
    ({ x, width }: LayoutRectangle) => {
      const isVisible =
        x >= scrollOffset.current &&
        x + width <= scrollOffset.current + windowWidth - spacing.section;
      if (!isVisible) scrollViewRef.current?.scrollTo({ x: x - (windowWidth - width) / 2 });
    },
    [windowWidth],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.x;
      }}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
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
  iconChip: { paddingLeft: spacing.gap },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { maxWidth: 200 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -3 },
  scrollerContent: { gap: spacing.small, paddingHorizontal: spacing.gutter },
}));
