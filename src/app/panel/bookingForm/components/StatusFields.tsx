import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import { DateField } from "@/components/forms/DateField";
import { useToday } from "@/contexts/clock";
import type { Booking, BookingStatus } from "@/lib/api/types";
import { clampExpiryDate } from "@/lib/bookings/optionExpiry";

import { type BookingForm, DEPENDENT_FIELDS } from "../bookingForm";

const SELECTABLE_STATUSES: readonly BookingStatus[] = ["option", "booked"];

interface StatusFieldsProps {
  form: BookingForm;
  initialBooking: Booking | undefined;
}

/** Renders nothing for a booking that is already booked, or that stays cancelled or completed. */
export function StatusFields({ form: { control }, initialBooking }: StatusFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const status = useController({ control, name: "status", rules: { deps: DEPENDENT_FIELDS } });
  const expiryDate = useController({ control, name: "optionExpiryDate" });
  const eventDate = useWatch({ control, name: "date" });
  if (initialBooking?.status === "booked" || !SELECTABLE_STATUSES.includes(status.field.value)) {
    return null;
  }

  return (
    <>
      <SegmentedControl
        label={t("bookingForm.status")}
        options={SELECTABLE_STATUSES.map((value) => ({
          value,
          label: t(`common.bookingStatus.${value}`),
        }))}
        value={status.field.value}
        onChange={status.field.onChange}
      />
      {status.field.value === "option" && (
        <DateField
          label={t("bookingForm.optionExpiry")}
          hint={t("bookingForm.optionExpiryHint")}
          value={clampExpiryDate(expiryDate.field.value, eventDate)}
          onChange={expiryDate.field.onChange}
          minimumDate={today}
          maximumDate={eventDate >= today ? eventDate : undefined}
          error={expiryDate.fieldState.error?.message}
        />
      )}
    </>
  );
}
