import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, type Tone, toneColors } from "@/constants/theme";
import { useColors } from "@/contexts/theme";
import { getInitials } from "@/lib/text";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface CircleProps {
  size?: number;
  tone?: Tone;
}

function Circle({ size, tone, children }: PropsWithChildren<Required<CircleProps>>): ReactNode {
  const backgroundColor = useColors()[toneColors[tone].background];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

export function Avatar({
  name,
  size = sizes.touchTarget,
  tone = "action",
}: CircleProps & { name: string }): ReactNode {
  const textSize = { fontSize: size * 0.34, lineHeight: size * 0.5 };
  return (
    <Circle size={size} tone={tone}>
      <AppText
        variant="heading"
        color={toneColors[tone].foreground}
        allowFontScaling={false}
        style={textSize}
      >
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}

export function IconAvatar({
  icon,
  size = 36,
  tone = "action",
}: CircleProps & { icon: LucideIcon }): ReactNode {
  return (
    <Circle size={size} tone={tone}>
      <Icon icon={icon} size={Math.round(size * 0.48)} color={toneColors[tone].foreground} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
