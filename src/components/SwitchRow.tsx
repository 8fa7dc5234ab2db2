import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";

import { spacing } from "@/constants/theme";
import { useColors } from "@/contexts/theme";

import { ListRow } from "./ListRow";
import { Row } from "./layout";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A tap anywhere on the row toggles it. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  // react-native-web reads `activeThumbColor`, which defaults to teal.
  const thumbColors = {
    thumbColor: colors.onBookedMarker,
    activeThumbColor: colors.onBookedMarker,
  };

  return (
    <Row gap={0}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        accessible
        // The native switch ignores `aria-label`.
        accessibilityLabel={rowProps.title}
        accessibilityState={{ checked: value }}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.onFreeMarker, true: colors.bookedMarker }}
        style={[styles.switch, isDisabled && styles.disabled]}
        {...thumbColors}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingRight: spacing.gutter },
  disabled: { opacity: 0.6 },
  // On iOS a switch defaults to "flex-start".
  switch: { alignSelf: "center" },
});
