import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { ColorSchemeContext } from "@/contexts/theme";

interface PanelLinkProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A secondary action on the dark brand panel. */
export function PanelLink({ icon, label, onPress }: PanelLinkProps): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <Touchable aria-label={label} onPress={onPress} style={styles.link}>
        <Icon icon={icon} size={15} color="secondaryText" />
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      </Touchable>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.gutter,
  },
});
