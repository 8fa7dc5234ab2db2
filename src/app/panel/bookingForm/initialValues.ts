import { buildClientChoice } from "@/app/panel/clients/clientChoice";
import type { Booking, BookingStatus } from "@/lib/api/types";
import type { DraftContext } from "@/lib/bookings/draft";
import { getDefaultExpiryDate, getRunningExpiryDate } from "@/lib/bookings/optionExpiry";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { getBusinessDate } from "@/lib/dates";
import { listActiveHalls } from "@/lib/halls";

import type { BookingFieldsInput } from "./bookingForm";

/** The route's defaults, or a rejected change's payload. */
type PresetFields = Partial<Booking> & { previousStatus?: BookingStatus };

export function buildInitialValues(
  presetFields: PresetFields,
  context: DraftContext,
): BookingFieldsInput {
  const { initialBooking, tables, now } = context;
  const fields: Partial<Booking> = { ...initialBooking, ...presetFields };
  const hall = tables.halls.get(fields.hallId ?? "") ?? listActiveHalls(tables.halls)[0];
  // An erased client may stay on their booking, but cannot be given another one.
  const canKeepClient =
    fields.clientId === initialBooking?.clientId || tables.clients.has(fields.clientId ?? "");

  return {
    client: buildClientChoice(canKeepClient ? fields.clientId : undefined),
    hallId: hall?.id ?? "",
    date: fields.date ?? "",
    session: fields.session ?? (hall?.sessions.includes("evening") ? "evening" : "day"),
    eventType: fields.eventType ?? "wedding",
    guestCount: fields.guestCount?.toString() ?? "",
    packageId: fields.packageId ?? null,
    status: getInitialStatus(presetFields, context),
    optionExpiryDate:
      getRunningExpiryDate(fields, now) ?? getDefaultExpiryDate(getBusinessDate(now)),
    notes: fields.notes ?? "",
  };
}

function getInitialStatus(
  { status, previousStatus }: PresetFields,
  { initialBooking, now }: DraftContext,
): BookingStatus {
  if (!initialBooking) return status ?? "booked";
  const currentStatus = getEffectiveStatus(initialBooking, now);
  if (currentStatus === "booked" || currentStatus === "completed") return currentStatus;
  // Correcting a change made to an option must not undo a member's later cancellation.
  if (previousStatus === "option" && initialBooking.cancellationCause === "manual")
    return "cancelled";
  if (status === "option" || status === "booked") return status;
  // An extension names no status.
  return previousStatus === "option" ? "option" : currentStatus;
}
