import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { radii, sizes, spacing } from "@/constants/theme";
import { useServices } from "@/contexts/services";
import { createStylesHook } from "@/contexts/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Row } from "./layout";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(newValue: Value): void {
    haptics.playSelection();
    onChange(newValue);
  }

  return (
    <Row role="radiogroup" aria-label={label} gap={0} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onAction" : "action";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            // VoiceOver does not read the group's label.
            accessibilityHint={label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <Row gap={6} justify="center" style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <AppText variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.button, backgroundColor: colors.actionTint },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, paddingHorizontal: spacing.tiny, borderRadius: radii.input },
  selected: { backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
