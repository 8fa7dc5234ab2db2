import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type PanelScreenProps, usePanelNavigation } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { useTable } from "@/contexts/store";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import type { Booking } from "@/lib/api/types";

import { BookingSheet, MissingRecordSheet } from "./components/BookingSheet";
import { PriceBalance } from "./components/PriceBalance";
import { PriceInputs } from "./components/PriceInputs";
import type { PriceOutput } from "./priceForm";
import { usePriceForm } from "./usePriceForm";

export function BookingPriceSheet({ route }: PanelScreenProps<"BookingPrice">): ReactNode {
  const { bookingId, rejectedChangeId } = route.params;
  const booking = useTable("bookings").get(bookingId);
  if (!booking) return <MissingRecordSheet />;
  return <PriceEditor booking={booking} rejectedChangeId={rejectedChangeId} />;
}

interface PriceEditorProps {
  booking: Booking;
  rejectedChangeId: string | undefined;
}

function PriceEditor({ booking, rejectedChangeId }: PriceEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const rejectedChange = useRejectedChange(rejectedChangeId);
  const rejectedFields = rejectedChange?.entity === "bookingMoney" ? rejectedChange.payload : {};
  const rejectedFieldErrors = useRejectedFieldErrors(rejectedChange);
  const priceForm = usePriceForm(booking.id, rejectedFields);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ price: priceForm.schema })),
    defaultValues: { price: priceForm.defaultValue },
  });
  const { field } = useController({ control, name: "price" });
  const saveForm = useSaveForm(formState.isDirty);

  async function savePrice({ price }: { price: PriceOutput }): Promise<void> {
    const isSaved = await saveForm(priceForm.buildChanges(price), {
      successMessage: t("payments.price.saved"),
      rejectedChangeId,
    });
    if (isSaved) navigation.goBack();
  }

  return (
    <BookingSheet
      title={t("payments.price.title")}
      booking={booking}
      footer={
        <>
          <PriceBalance bookingId={booking.id} value={field.value} />
          <Button label={t("payments.price.save")} isFlexible onPress={handleSubmit(savePrice)} />
        </>
      }
    >
      <RejectionBanner change={rejectedChange} />
      <PriceInputs
        bookingId={booking.id}
        guestCount={booking.guestCount}
        packageId={booking.packageId}
        value={field.value}
        onChange={field.onChange}
        errors={
          formState.isDirty || formState.isSubmitted ? formState.errors.price : rejectedFieldErrors
        }
      />
    </BookingSheet>
  );
}
