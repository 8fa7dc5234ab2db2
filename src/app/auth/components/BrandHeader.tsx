import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Logo } from "@/components/Logo";
import { Row } from "@/components/layout";
import { brand, spacing } from "@/constants/theme";

/** On a shorter screen the full brand would push the card's buttons out of view. */
const MIN_HEIGHT_FOR_FULL_BRAND = 760;

export function BrandHeader({ isFull }: { isFull: boolean }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  if (!isFull || height < MIN_HEIGHT_FOR_FULL_BRAND) {
    return (
      <Row justify="center" style={styles.compact}>
        <Logo size={42} />
        <AppText variant="display" allowFontScaling={false} style={styles.compactName}>
          {t("common.appName")}
        </AppText>
      </Row>
    );
  }
  return (
    <View style={styles.full}>
      <Logo size={76} />
      <AppText variant="display" allowFontScaling={false} style={styles.fullName}>
        {t("common.appName")}
      </AppText>
      <AppText align="center" style={styles.tagline}>
        {t("auth.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { flexGrow: 1, maxHeight: 96, paddingBottom: spacing.large },
  compactName: { fontSize: 38, lineHeight: 46, color: brand.paleGold },
  full: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: spacing.section,
  },
  fullName: { fontSize: 54, lineHeight: 64, color: brand.paleGold },
  tagline: { color: brand.onPanel },
});
