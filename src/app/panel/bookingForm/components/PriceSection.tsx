import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { PriceFields } from "@/app/panel/payments/components/PriceFields";

import { type BookingForm, guestCountSchema } from "../bookingForm";

interface PriceSectionProps {
  form: BookingForm;
  bookingId: string;
}

export function PriceSection({ form: { control }, bookingId }: PriceSectionProps): ReactNode {
  const { field, formState } = useController({ control, name: "price" });
  const [guestCountText, packageId] = useWatch({ control, name: ["guestCount", "packageId"] });
  return (
    <PriceFields
      bookingId={bookingId}
      guestCount={guestCountSchema.safeParse(guestCountText).data ?? null}
      packageId={packageId}
      value={field.value}
      onChange={field.onChange}
      errors={formState.errors.price}
    />
  );
}
