import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { RefundFields } from "@/app/panel/payments/components/RefundFields";
import { useRefundForm } from "@/app/panel/payments/useRefundForm";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ReasonField } from "@/components/forms/ReasonField";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Sheet } from "@/components/sheets/Sheet";
import { MissingRecordState } from "@/components/states";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { buildStatusChange } from "@/lib/bookings/changes";
import { joinDetails } from "@/lib/text";
import { notesSchema } from "@/lib/validation";

export function CancelBookingSheet({
  route,
  navigation,
}: PanelScreenProps<"CancelBooking">): ReactNode {
  const { t } = useTranslation();
  // Kept from when the sheet opened, so that a confirmation on another phone becomes a conflict.
  const [booking] = useState(useTable("bookings").get(route.params.bookingId));
  const closeSheet = (): void => navigation.goBack();
  if (booking) return <CancellationForm booking={booking} onClose={closeSheet} />;
  return (
    <Sheet title={t("bookings.cancel.title")} onClose={closeSheet}>
      <MissingRecordState onBack={closeSheet} />
    </Sheet>
  );
}

interface CancellationFormProps {
  booking: Booking;
  onClose: () => void;
}

function CancellationForm({ booking, onClose }: CancellationFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const clientName = useClientName(booking.clientId);
  const refundForm = useRefundForm(booking.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ cancellationReason: notesSchema, refund: refundForm.schema })),
    defaultValues: { cancellationReason: "", refund: refundForm.defaultValue },
  });
  const saveForm = useSaveForm(formState.isDirty);

  const cancelBooking = handleSubmit(async ({ cancellationReason, refund }) => {
    const cancellation = buildStatusChange(booking, { status: "cancelled", cancellationReason });
    const isSaved = await saveForm([cancellation, ...refundForm.buildChanges(refund)], {
      successMessage: t("bookings.cancel.saved"),
    });
    if (isSaved) onClose();
  });

  return (
    <Sheet
      title={t("bookings.cancel.title")}
      subtitle={joinDetails([clientName, formatDate(booking.date, "dayMonth")])}
      onClose={onClose}
      footer={
        <Button
          label={t("bookings.actions.cancel")}
          variant="danger"
          isFlexible
          onPress={cancelBooking}
        />
      }
    >
      <AppText color="secondaryText">{t("bookings.cancel.message")}</AppText>
      <Controller
        control={control}
        name="refund"
        render={({ field }) => (
          <RefundFields
            bookingId={booking.id}
            value={field.value}
            onChange={field.onChange}
            errors={formState.errors.refund}
          />
        )}
      />
      <ReasonField
        control={control}
        name="cancellationReason"
        label={t("bookings.cancel.reason")}
        commonReasons={Object.values(t("bookings.cancel.reasons", { returnObjects: true }))}
      />
    </Sheet>
  );
}
