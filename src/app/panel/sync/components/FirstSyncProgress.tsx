import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Logo } from "@/components/Logo";
import { ProgressBar } from "@/components/ProgressBar";
import { Column } from "@/components/layout";
import { brand, spacing } from "@/constants/theme";
import { useSyncStatus } from "@/contexts/store";

/** The splash screen's `imageWidth` in app.config.ts. */
const SPLASH_LOGO_SIZE = 132;
/** The server reports progress only with the first page, and an empty bar looks stalled. */
const INITIAL_PROGRESS = 0.06;

/** Keeps the logo at the centre, where the splash screen has it, and shows the progress below. */
export function FirstSyncProgress({ isDownloading }: { isDownloading: boolean }): ReactNode {
  const { t } = useTranslation();
  const progress = useSyncStatus((status) => Math.max(status.pullProgress, INITIAL_PROGRESS));

  return (
    <Column isFlexible align="center">
      <Column isFlexible />
      <Logo size={SPLASH_LOGO_SIZE} />
      <Column isFlexible>
        {isDownloading && (
          <Animated.View entering={FadeIn} style={styles.details}>
            <AppText role="heading" variant="display" align="center" style={styles.name}>
              {t("common.appName")}
            </AppText>
            <ProgressBar label={t("sync.firstSync.progress")} progress={progress} />
            <AppText color="secondaryText" align="center">
              {t("sync.firstSync.progress")}
            </AppText>
          </Animated.View>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { width: 240, gap: spacing.large },
  name: { marginBottom: spacing.gutter, fontSize: 44, lineHeight: 50, color: brand.paleGold },
});
