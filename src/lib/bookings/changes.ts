import type { Booking, Schemas } from "@/lib/api/types";
import { getEndOfDay } from "@/lib/dates";
import { type Change, pickChangedFields } from "@/lib/sync/changes";

import { type BookingDraft, type DraftContext, hasNewSlot } from "./draft";
import { clampExpiryDate, getRunningExpiryDate } from "./optionExpiry";
import { getEffectiveStatus } from "./status";

type BookingUpdate = Schemas["BookingUpdate"];

export type StatusFields = Pick<BookingUpdate, "status" | "optionExpiresAt" | "cancellationReason">;

/** Builds a confirmation, extension, cancellation or reinstatement of `booking`. */
export function buildStatusChange(booking: Booking, fields: StatusFields): Change {
  const payload = { ...fields, previousStatus: booking.status };
  return { entity: "bookings", op: "update", recordId: booking.id, payload };
}

/** Builds the create, the update of the changed fields, or nothing for an unchanged booking. */
export function buildDraftChanges(
  draft: BookingDraft,
  clientId: string,
  context: DraftContext,
): Change[] {
  const { bookingId: recordId, initialBooking, now } = context;
  if (!initialBooking) {
    return [{ entity: "bookings", op: "create", recordId, payload: buildCreate(draft, clientId) }];
  }

  const { hallId, date, session, eventType, packageId, guestCount, notes } = draft;
  const payload = {
    ...pickChangedFields(initialBooking, { clientId, eventType, packageId, notes }),
    ...(guestCount !== null && pickChangedFields(initialBooking, { guestCount })),
    ...(hasNewSlot(draft, context) && { hallId, date, session }),
    ...buildTransition(draft, initialBooking, now),
  };
  if (Object.keys(payload).length === 0) return [];
  return [{ entity: "bookings", op: "update", recordId, payload }];
}

function buildCreate(draft: BookingDraft, clientId: string): Schemas["BookingCreate"] {
  const { optionExpiryDate, status, guestCount, ...fields } = draft;
  if (guestCount === null || (status !== "option" && status !== "booked")) {
    throw new Error(
      `cannot create a booking with guestCount=${String(guestCount)} status=${status}`,
    );
  }
  const optionExpiresAt =
    status === "option" ? getEndOfDay(clampExpiryDate(optionExpiryDate, draft.date)) : null;
  return { ...fields, clientId, guestCount, status, optionExpiresAt };
}

function buildTransition(draft: BookingDraft, booking: Booking, now: number): BookingUpdate {
  const fields: StatusFields = {};
  const hasNewStatus = draft.status !== getEffectiveStatus(booking, now);
  if (hasNewStatus) fields.status = draft.status;

  const expiryDate = clampExpiryDate(draft.optionExpiryDate, draft.date);
  const hasNewExpiry = hasNewStatus || expiryDate !== getRunningExpiryDate(booking, now);
  if (draft.status === "option" && hasNewExpiry) fields.optionExpiresAt = getEndOfDay(expiryDate);

  return Object.keys(fields).length === 0 ? {} : { ...fields, previousStatus: booking.status };
}
