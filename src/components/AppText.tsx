import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/theme";
import { MAX_FONT_SCALE, textStyles, type TextVariant } from "@/constants/typography";
import { useColors } from "@/contexts/theme";
import { preventLeadingSeparators } from "@/lib/text";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      // `Text` ignores `aria-live` on a phone.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === "string" ? preventLeadingSeparators(children) : children}
    </Text>
  );
}
