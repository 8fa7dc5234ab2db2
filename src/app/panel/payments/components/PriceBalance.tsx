import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { optionalAmountSchema } from "@/lib/money/amountSchemas";

import type { PriceInput } from "../priceForm";
import { useMoneySummary } from "../useMoneySummary";

interface PriceBalanceProps {
  bookingId: string;
  value: PriceInput;
}

/** The balance that saving `value` would leave. Renders nothing without a total. */
export function PriceBalance({ bookingId, value }: PriceBalanceProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { paidAmount } = useMoneySummary(bookingId);
  // The form is still visible while it closes, when `paidAmount` already includes its deposit.
  const isDepositSaved = useTable("payments").has(value.depositId);
  const totalAmount = optionalAmountSchema.safeParse(value.totalAmount).data ?? null;
  const depositAmount = optionalAmountSchema.safeParse(value.depositAmount).data ?? 0;
  if (totalAmount === null) return null;

  const balance = totalAmount - paidAmount - (isDepositSaved ? 0 : depositAmount);
  const label = `${t("payments.balance")}: ${formatAmount(balance)}`;
  return (
    <Column accessible role="group" aria-label={label} gap={0} style={styles.balance}>
      <AppText variant="caption" color="secondaryText">
        {t("payments.balance")}
      </AppText>
      <AppText variant="heading" color={balance < 0 ? "danger" : "text"}>
        {formatAmount(balance)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  balance: { minWidth: "38%", paddingHorizontal: spacing.tiny },
});
