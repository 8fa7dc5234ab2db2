import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useNow } from "@/contexts/clock";
import { useBusiness } from "@/contexts/membership";
import { useFormatters } from "@/contexts/useFormatters";
import { countTrialDaysLeft, TRIAL_DAY_COUNT } from "@/lib/trial";

/** The trial's days left. An activated business has no card. */
export function TrialCard({ hasEndDate }: { hasEndDate?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const business = useBusiness();
  const daysLeft = countTrialDaysLeft(business, useNow());

  if (daysLeft === null) return null;
  const isExpired = daysLeft === 0;
  return (
    <Card isMuted style={styles.card}>
      <Row justify="space-between" canWrap>
        <AppText variant="label">{t("trial.title")}</AppText>
        <AppText variant="label" color={isExpired ? "danger" : "text"}>
          {isExpired ? t("trial.ended") : t("trial.daysLeft", { count: daysLeft })}
        </AppText>
      </Row>
      <ProgressBar label={t("trial.title")} progress={daysLeft / TRIAL_DAY_COUNT} />
      {hasEndDate && !isExpired && (
        <AppText variant="caption" color="secondaryText">
          {t("trial.endsAt", { date: formatInstant(business.trialEndsAt, "date") })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.gutter },
});
