/** The server's booking rules, as far as a device can check them offline. */

import type { Booking, FieldError } from "@/lib/api/types";
import { getSlotState, type Slot, type SlotState } from "@/lib/availability/slots";
import { getBusinessDate, getLatestEventDate } from "@/lib/dates";

import { type BookingDraft, type DraftContext, hasNewSlot, isReinstatement } from "./draft";

export type SlotConflict = Exclude<SlotState, { status: "free" | "notOffered" }>;

interface DraftError extends FieldError {
  field: keyof BookingDraft;
}

type SlotRequest = Slot & Pick<Booking, "status">;

function isTakingSlot(draft: SlotRequest, context: DraftContext): boolean {
  return hasNewSlot(draft, context) || isReinstatement(draft, context);
}

/** Finds the other booking or the closure in a slot that `draft` is about to take. */
export function findSlotConflict(draft: SlotRequest, context: DraftContext): SlotConflict | null {
  if (!isTakingSlot(draft, context) || draft.status === "cancelled") return null;

  const slotState = getSlotState(context.tables, draft, context.now);
  if (slotState.status === "closed") return slotState;
  return "booking" in slotState && slotState.booking.id !== context.bookingId ? slotState : null;
}

/** Checks only what `draft` changes, so that a past or imported booking stays editable. */
export function listDraftErrors(draft: BookingDraft, context: DraftContext): DraftError[] {
  return [
    ...listHallErrors(draft, context),
    ...listDateErrors(draft, context),
    ...listGuestCountErrors(draft, context),
  ];
}

function listHallErrors(draft: BookingDraft, context: DraftContext): DraftError[] {
  if (!isTakingSlot(draft, context)) return [];
  const hall = context.tables.halls.get(draft.hallId);
  if (!hall) return [{ field: "hallId", code: "required" }];
  if (hall.archived) return [{ field: "hallId", code: "archived" }];
  if (hall.sessions.includes(draft.session)) return [];
  return [{ field: "session", code: "session_not_offered" }];
}

function listGuestCountErrors(
  { hallId, guestCount }: BookingDraft,
  { initialBooking, tables }: DraftContext,
): DraftError[] {
  if (guestCount === null) {
    return initialBooking?.guestCount === null ? [] : [{ field: "guestCount", code: "required" }];
  }
  const isUnchanged = hallId === initialBooking?.hallId && guestCount === initialBooking.guestCount;
  const hall = tables.halls.get(hallId);
  if (isUnchanged || !hall || guestCount <= hall.capacity) return [];
  return [{ field: "guestCount", code: "over_capacity", limit: hall.capacity }];
}

function listDateErrors(draft: BookingDraft, context: DraftContext): DraftError[] {
  const today = getBusinessDate(context.now);
  const errors: DraftError[] = [];
  if (hasNewSlot(draft, context)) {
    if (draft.date < today) errors.push({ field: "date", code: "date_in_past" });
    if (draft.date > getLatestEventDate(today))
      errors.push({ field: "date", code: "date_too_far" });
  } else if (isReinstatement(draft, context) && draft.status === "option" && draft.date < today) {
    // A past event that took place after all may be reinstated, but only as booked.
    errors.push({ field: "date", code: "date_in_past" });
  }
  if (draft.status === "option" && draft.optionExpiryDate < today) {
    errors.push({ field: "optionExpiryDate", code: "date_in_past" });
  }
  return errors;
}
