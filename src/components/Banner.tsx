import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { radii, sizes, spacing, type Tone, toneColors } from "@/constants/theme";
import { useColors } from "@/contexts/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Column, Row } from "./layout";

/** The hex alpha of the border. A tint alone is as light as the screen's background. */
const BORDER_ALPHA = "59";

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  isBusy?: boolean;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, isBusy, onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  const content = (
    <Row
      role={onPress ? undefined : "alert"}
      style={[
        styles.banner,
        { backgroundColor: colors[background], borderColor: colors[foreground] + BORDER_ALPHA },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon icon={icon} size={18} color={foreground} />
      )}
      <Column gap={0} isFlexible>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </Column>
      {onPress && <Icon icon={ChevronRight} size={18} color={foreground} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderWidth: 1,
    borderRadius: radii.button,
  },
});
