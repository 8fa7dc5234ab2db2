import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import type { TextVariant } from "@/constants/typography";
import { useFormatters } from "@/contexts/useFormatters";
import type { Payment } from "@/lib/api/types";

interface PaymentAmountProps {
  payment: Payment;
  variant: TextVariant;
}

/** A refund is negative, and a voided payment is crossed out. */
export function PaymentAmount({ payment, variant }: PaymentAmountProps): ReactNode {
  const { formatAmount } = useFormatters();
  const isVoided = payment.voidedAt !== null;
  return (
    <AppText
      variant={variant}
      color={isVoided ? "secondaryText" : "text"}
      style={isVoided && styles.voided}
    >
      {formatAmount(payment.kind === "refund" ? -payment.amount : payment.amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: "line-through" },
});
