import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/layout";
import { type ColorName, spacing } from "@/constants/theme";
import { usePermissions } from "@/contexts/membership";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";

import { useIsCancelled } from "../useIsCancelled";
import { useMoneySummary } from "../useMoneySummary";

function renderLabel(text: string, color: ColorName): ReactNode {
  return (
    <AppText variant="label" color={color}>
      {text}
    </AppText>
  );
}

/** A booking's money in one line. Renders nothing for staff. */
export function BookingAmounts({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { isOwner } = usePermissions();
  const isCancelled = useIsCancelled(booking);
  const { paidAmount, balance, isRefundDecided } = useMoneySummary(booking.id);
  const amount = formatAmount(paidAmount);

  if (!isOwner || (isCancelled && paidAmount <= 0)) return null;
  if (isCancelled) {
    return isRefundDecided
      ? renderLabel(t("payments.refund.keptAmount", { amount }), "secondaryText")
      : renderLabel(t("payments.refund.heldAmount", { amount }), "optionText");
  }
  if (balance === null) return renderLabel(t("payments.noPrice"), "secondaryText");
  return (
    <Row gap={0} canWrap style={styles.amounts}>
      {renderLabel(
        t("payments.paidAmount", { amount }),
        paidAmount > 0 ? "bookedText" : "secondaryText",
      )}
      {balance > 0
        ? renderLabel(t("payments.balanceAmount", { amount: formatAmount(balance) }), "optionText")
        : renderLabel(t("payments.refund.nothingDue"), "secondaryText")}
    </Row>
  );
}

const styles = StyleSheet.create({
  amounts: { columnGap: spacing.card },
});
