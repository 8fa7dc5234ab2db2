import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { usePermissions } from "@/contexts/membership";
import { useSyncState } from "@/contexts/syncStates";
import { useFormatters } from "@/contexts/useFormatters";

import { BookingSheet, MissingRecordSheet } from "./components/BookingSheet";
import { PaymentAmount } from "./components/PaymentAmount";
import { ReceiptButton } from "./components/ReceiptButton";
import { SummaryRow } from "./components/SummaryRow";
import { usePaymentWithBooking } from "./usePaymentWithBooking";

export function PaymentDetailSheet({
  route,
  navigation,
}: PanelScreenProps<"PaymentDetail">): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormatters();
  const { canManageBusiness } = usePermissions();
  const { paymentId } = route.params;
  const records = usePaymentWithBooking(paymentId);
  const hasQueuedChange = useSyncState(paymentId) !== undefined;
  if (!records) return <MissingRecordSheet />;

  const { payment, booking } = records;
  const { kind, method, isOpening, receiptNumber, voidedAt } = payment;
  // The server assigns receipt numbers from 1.
  const hasReceiptNumber = receiptNumber > 0;
  const isReceiptReady = hasReceiptNumber && !hasQueuedChange;
  const canVoid = canManageBusiness && voidedAt === null;
  const actions = (
    <Column gap={spacing.small} isFlexible>
      {isReceiptReady && <ReceiptButton payment={payment} booking={booking} />}
      {canVoid && (
        <Button
          label={t("payments.void.action")}
          variant="dangerTinted"
          onPress={() => navigation.replace("VoidPayment", { paymentId })}
        />
      )}
    </Column>
  );

  return (
    <BookingSheet
      title={t(isOpening ? "payments.detail.opening" : `payments.kind.${kind}`)}
      booking={booking}
      footer={(isReceiptReady || canVoid) && actions}
    >
      <Row justify="space-between" canWrap>
        <PaymentAmount payment={payment} variant="figure" />
        <SyncBadge recordId={paymentId} />
      </Row>
      {voidedAt !== null && (
        <Banner
          tone="danger"
          icon={Ban}
          title={t("payments.detail.voidedAt", { date: formatInstant(voidedAt, "shortDate") })}
          message={payment.voidReason}
        />
      )}
      <Card isMuted>
        <SummaryRow
          label={t(isOpening ? "payments.detail.source" : "payments.detail.date")}
          value={isOpening ? t("payments.detail.imported") : formatDate(payment.paidAt, "date")}
        />
        {method !== null && (
          <SummaryRow label={t("payments.methodLabel")} value={t(`payments.method.${method}`)} />
        )}
        {hasReceiptNumber && (
          <SummaryRow label={t("payments.detail.receiptNumber")} value={String(receiptNumber)} />
        )}
      </Card>
      {!isReceiptReady && (
        <Banner tone="action" icon={Clock} title={t("payments.detail.receiptPending")} />
      )}
    </BookingSheet>
  );
}
