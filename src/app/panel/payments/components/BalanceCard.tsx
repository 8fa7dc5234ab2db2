import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { TextButton } from "@/components/TextButton";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import type { Booking } from "@/lib/api/types";
import { listBookingPayments } from "@/lib/money/payments";
import { isRefundUndecided } from "@/lib/money/summary";

import { useIsCancelled } from "../useIsCancelled";
import { useMoneySummary } from "../useMoneySummary";

import { BalanceProgress } from "./BalanceProgress";
import { HeldMoney } from "./HeldMoney";
import { PaymentRow } from "./PaymentRow";

/** A booking's balance and payments. Renders nothing for staff. */
export function BalanceCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { isOwner, canManageBusiness } = usePermissions();
  const bookingId = booking.id;
  const summary = useMoneySummary(bookingId);
  const isCancelled = useIsCancelled(booking);
  const payments = listBookingPayments(useTable("payments"), bookingId);
  const hasPayments = payments.length > 0;
  if (!isOwner || (isCancelled && !hasPayments)) return null;

  const hasPriceAction = !isCancelled && summary.totalAmount !== null;
  const hasRefundAction = summary.paidAmount > 0 && !(isCancelled && isRefundUndecided(summary));
  return (
    <Card>
      {isCancelled ? <HeldMoney bookingId={bookingId} /> : <BalanceProgress booking={booking} />}
      {hasPayments && (
        <Column gap={0} style={styles.section}>
          <Divider />
          {payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </Column>
      )}
      {canManageBusiness && (hasPriceAction || hasRefundAction) && (
        <Column gap={0} style={styles.section}>
          <Divider />
          <Row justify="space-around" canWrap>
            {hasPriceAction && (
              <TextButton
                label={t("payments.price.edit")}
                onPress={() => navigation.navigate("BookingPrice", { bookingId })}
              />
            )}
            {hasRefundAction && (
              <TextButton
                label={t("payments.form.refund.title")}
                onPress={() => navigation.navigate("PaymentForm", { bookingId, isRefund: true })}
              />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The rows' touch targets already include the card's spacing.
  section: { marginBottom: -spacing.gap },
});
