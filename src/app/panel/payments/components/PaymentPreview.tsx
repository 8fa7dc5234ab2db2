import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";

import { SummaryRow } from "./SummaryRow";

interface PaymentPreviewProps {
  totalAmount: number;
  paidAmount: number;
  amount: number;
  isRefund: boolean;
}

/** Shows the booking's money as it will be once `amount` is paid or refunded. */
export function PaymentPreview({
  totalAmount,
  paidAmount,
  amount,
  isRefund,
}: PaymentPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const balanceAfterPayment = totalAmount - paidAmount - amount;
  return (
    <Card isMuted style={styles.card}>
      <SummaryRow label={t("payments.total")} value={formatAmount(totalAmount)} />
      <SummaryRow label={t("payments.form.paidSoFar")} value={formatAmount(paidAmount)} />
      {isRefund ? (
        <SummaryRow
          label={t("payments.form.refund.result")}
          value={formatAmount(paidAmount - amount)}
          resultColor="text"
        />
      ) : (
        <SummaryRow
          label={t(amount > 0 ? "payments.form.payment.result" : "payments.balance")}
          value={formatAmount(balanceAfterPayment)}
          resultColor={balanceAfterPayment > 0 ? "optionText" : "bookedText"}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.gutter },
});
