import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import type { PanelParamList } from "@/app/navigation/routes";
import { useResolveClient } from "@/app/panel/clients/clientChoice";
import { usePriceForm } from "@/app/panel/payments/usePriceForm";
import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useNow } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { useTables } from "@/contexts/store";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import { buildDraftChanges } from "@/lib/bookings/changes";
import type { DraftContext } from "@/lib/bookings/draft";
import type { Change, PendingChange } from "@/lib/sync/changes";

import { type BookingForm, type BookingFormOutput, buildBookingFormSchema } from "./bookingForm";
import { buildInitialValues } from "./initialValues";

interface BookingFormState {
  form: BookingForm;
  draftContext: DraftContext;
  rejectedChange: PendingChange | undefined;
  /** Builds the changes of the client, the booking, its price and its deposit, in sending order. */
  buildChanges: (values: BookingFormOutput) => Change[];
}

export function useBookingForm(params: PanelParamList["BookingForm"]): BookingFormState {
  const { device } = useServices();
  const tables = useTables();
  const now = useNow();
  const resolveClient = useResolveClient();
  const rejectedChange = useRejectedChange(params.rejectedChangeId);
  const [bookingId] = useState(
    () => rejectedChange?.recordId ?? params.bookingId ?? device.generateId(),
  );
  // Kept from when the form opened, so that another phone's change is not sent back as an edit.
  const [initialBooking] = useState(tables.bookings.get(bookingId));
  const priceForm = usePriceForm(bookingId);
  const draftContext = { bookingId, initialBooking, tables, now };
  const presetFields =
    rejectedChange?.entity === "bookings" ? rejectedChange.payload : params.defaults;
  const form = useForm({
    resolver: zodResolver(buildBookingFormSchema(priceForm.schema, draftContext)),
    defaultValues: {
      ...buildInitialValues(presetFields ?? {}, draftContext),
      price: priceForm.defaultValue,
    },
    errors: useRejectedFieldErrors(rejectedChange),
    mode: rejectedChange ? "onChange" : "onSubmit",
  });
  const { trigger } = form;

  // The server names no field for a slot conflict, so the local check places the message.
  useEffect(() => {
    if (rejectedChange) void trigger("session");
  }, [rejectedChange, trigger]);

  function buildChanges({ client, price, ...draft }: BookingFormOutput): Change[] {
    const { clientId, changes: clientChanges } = resolveClient(client);
    return [
      ...clientChanges,
      ...buildDraftChanges(draft, clientId, draftContext),
      ...priceForm.buildChanges(price),
    ];
  }

  return { form, draftContext, rejectedChange, buildChanges };
}
