import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/contexts/theme";

/** A spinner that stands alone, so a screen reader needs its label. */
export function Spinner({ size }: { size?: "large" }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      // The native indicator ignores `aria-label`.
      accessibilityLabel={t("common.loading")}
      size={size}
      color={colors.action}
    />
  );
}
