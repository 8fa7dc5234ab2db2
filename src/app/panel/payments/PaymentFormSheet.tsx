import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type PanelScreenProps, usePanelNavigation } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { useTable } from "@/contexts/store";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import type { Booking } from "@/lib/api/types";
import type { PendingChange } from "@/lib/sync/changes";

import { BookingSheet, MissingRecordSheet } from "./components/BookingSheet";
import { MissingPrice } from "./components/MissingPrice";
import { PaymentFields } from "./components/PaymentFields";
import { PaymentPreview } from "./components/PaymentPreview";
import type { PaymentOutput } from "./paymentForm";
import { useMoneySummary } from "./useMoneySummary";
import { usePaymentForm } from "./usePaymentForm";

export function PaymentFormSheet({ route }: PanelScreenProps<"PaymentForm">): ReactNode {
  const rejectedChange = useRejectedChange(route.params.rejectedChangeId);
  const { bookingId, isRefund = false } = route.params;
  const booking = useTable("bookings").get(bookingId);
  if (!booking) return <MissingRecordSheet />;
  return <PaymentEntry booking={booking} isRefund={isRefund} rejectedChange={rejectedChange} />;
}

interface PaymentEntryProps {
  booking: Booking;
  isRefund: boolean;
  rejectedChange: PendingChange | undefined;
}

function PaymentEntry({ booking, isRefund, rejectedChange }: PaymentEntryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { totalAmount, paidAmount } = useMoneySummary(booking.id);
  const paymentForm = usePaymentForm({ booking, isRefund, rejectedChange });
  const { formState, handleSubmit } = paymentForm.form;
  const saveForm = useSaveForm(formState.isDirty);
  const textPrefix = isRefund ? "payments.form.refund" : "payments.form.payment";

  async function savePayment(values: PaymentOutput): Promise<void> {
    const isSaved = await saveForm(paymentForm.buildChanges(values), {
      successMessage: t(`${textPrefix}.saved`),
      rejectedChangeId: rejectedChange?.id,
    });
    if (isSaved) navigation.goBack();
  }

  if (totalAmount === null) {
    return (
      <BookingSheet title={t(`${textPrefix}.title`)} booking={booking}>
        <MissingPrice bookingId={booking.id} />
      </BookingSheet>
    );
  }
  return (
    <BookingSheet
      title={t(`${textPrefix}.title`)}
      booking={booking}
      footer={
        <Button label={t(`${textPrefix}.save`)} isFlexible onPress={handleSubmit(savePayment)} />
      }
    >
      <RejectionBanner change={rejectedChange} />
      <PaymentFields paymentForm={paymentForm} />
      <PaymentPreview
        totalAmount={totalAmount}
        paidAmount={paidAmount}
        amount={paymentForm.acceptedAmount}
        isRefund={isRefund}
      />
    </BookingSheet>
  );
}
