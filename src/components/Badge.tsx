import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radii, spacing, type Tone, toneColors } from "@/constants/theme";
import { useColors } from "@/contexts/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./layout";

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  return (
    <Row gap={spacing.tiny} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <AppText variant="smallStrong" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.small, paddingVertical: 3, borderRadius: radii.pill },
});
