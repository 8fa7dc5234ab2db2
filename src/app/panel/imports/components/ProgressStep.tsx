import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { Spinner } from "@/components/Spinner";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useSyncStatus } from "@/contexts/store";

import { StepScreen } from "./StepScreen";

export function ProgressStep({ stage }: { stage: "reading" | "storing" | "syncing" }): ReactNode {
  const { t } = useTranslation();
  const pullProgress = useSyncStatus((status) => status.pullProgress);
  const title = t(`imports.progress.${stage}`);

  return (
    <StepScreen stepName={stage === "reading" ? "check" : "import"}>
      <Column justify="center" isFlexible style={styles.content}>
        <Spinner size="large" />
        <AppText role="heading" aria-live="polite" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t("imports.progress.hint")}
        </AppText>
        {stage === "syncing" && <ProgressBar label={title} progress={pullProgress} />}
      </Column>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.section },
});
