import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SectionTitle } from "@/components/SectionTitle";
import { Column, Row } from "@/components/layout";
import { type ColorName, spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useDeferredTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Due } from "@/lib/money/dues";
import { DUE_PERIODS, sumDuesByPeriod, sumReceivedByMethod } from "@/lib/money/overview";
import { PAYMENT_METHODS } from "@/lib/money/payments";
import { getMonth } from "@/lib/months";

/** The amounts received this month by method, and the open balances by when they are due. */
export function TotalCards({ dues }: { dues: readonly Due[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { payments } = useDeferredTables();
  const month = getMonth(today);
  const receivedByMethod = useMemo(() => sumReceivedByMethod(payments, month), [payments, month]);
  const duesByPeriod = sumDuesByPeriod(dues, today);
  return (
    <Row align="stretch" gap={spacing.small} canWrap>
      <TotalCard
        title={t("payments.overview.received", { month: formatDate(today, "month") })}
        color="bookedText"
        parts={PAYMENT_METHODS.map((method) => ({
          label: t(`payments.method.${method}`),
          amount: receivedByMethod[method],
        }))}
      />
      <TotalCard
        title={t("payments.overview.outstanding")}
        color="text"
        parts={DUE_PERIODS.map((period) => ({
          label: t(`payments.overview.period.${period}`),
          amount: duesByPeriod[period],
        }))}
      />
    </Row>
  );
}

interface TotalCardProps {
  title: string;
  color: ColorName;
  parts: readonly { label: string; amount: number }[];
}

function TotalCard({ title, color, parts }: TotalCardProps): ReactNode {
  const { formatAmount } = useFormatters();
  const totalAmount = parts.reduce((sum, part) => sum + part.amount, 0);
  const totalText = formatAmount(totalAmount);
  return (
    <Card style={styles.card}>
      <Column accessible role="group" aria-label={`${title}: ${totalText}`} gap={2}>
        <SectionTitle title={title} />
        <AppText variant="title" color={totalAmount < 0 ? "danger" : color}>
          {totalText}
        </AppText>
      </Column>
      {parts.map(({ label, amount }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatAmount(amount)}`}
          gap={spacing.tiny}
          justify="space-between"
        >
          <AppText variant="small" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="smallStrong">{formatAmount(amount)}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The two cards share a line until an amount needs more than half of it.
  card: { flexGrow: 1, minWidth: "45%", gap: spacing.tiny, padding: spacing.gutter },
});
