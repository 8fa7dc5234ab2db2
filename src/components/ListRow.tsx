import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { IconAvatar } from "./Avatar";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Column, Row } from "./layout";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap={spacing.gutter} style={styles.row}>
      {icon ? <IconAvatar icon={icon} tone={isDestructive ? "danger" : "action"} /> : leading}
      <Column gap={0} isFlexible>
        <AppText variant="bodyMedium" color={isDestructive ? "danger" : "text"} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="secondaryText" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.small },
});
