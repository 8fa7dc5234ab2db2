import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PriceBalance } from "@/app/panel/payments/components/PriceBalance";
import { Button } from "@/components/Button";

import type { BookingForm } from "../bookingForm";

interface BookingFormFooterProps {
  form: BookingForm;
  bookingId: string;
  onSave: () => Promise<void>;
}

export function BookingFormFooter({ form, bookingId, onSave }: BookingFormFooterProps): ReactNode {
  const { t } = useTranslation();
  const [price, status] = useWatch({ control: form.control, name: ["price", "status"] });
  return (
    <>
      <PriceBalance bookingId={bookingId} value={price} />
      <Button
        label={t(status === "option" ? "bookingForm.saveOption" : "bookingForm.saveBooking")}
        isFlexible
        onPress={onSave}
      />
    </>
  );
}
