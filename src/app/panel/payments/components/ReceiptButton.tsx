import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useShareDocument } from "@/app/panel/documents/useShareDocument";
import { Button } from "@/components/Button";

import type { PaymentWithBooking } from "../usePaymentWithBooking";

export function ReceiptButton({ payment, booking }: PaymentWithBooking): ReactNode {
  const { t } = useTranslation();
  const { shareDocument, isPreparing } = useShareDocument({
    kind: "receipt",
    booking,
    paymentId: payment.id,
  });
  return (
    <Button
      label={t("payments.detail.shareReceipt")}
      icon={ReceiptText}
      isBusy={isPreparing}
      onPress={() => shareDocument()}
    />
  );
}
