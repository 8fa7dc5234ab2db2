import type { Booking } from "@/lib/api/types";
import { isSameSlot, type Slot } from "@/lib/availability/slots";
import type { Tables } from "@/lib/sync/tables";

import { getEffectiveStatus } from "./status";

/** The values with which a user wants to save a booking. */
export interface BookingDraft
  extends Slot, Pick<Booking, "eventType" | "packageId" | "guestCount" | "status" | "notes"> {
  /** The option's last day, before `clampExpiryDate`. Ignored with any other status. */
  optionExpiryDate: string;
}

export interface DraftContext {
  bookingId: string;
  /** The booking when editing began, or undefined for a new one. */
  initialBooking: Booking | undefined;
  tables: Tables;
  now: number;
}

export function hasNewSlot(slot: Slot, { initialBooking }: DraftContext): boolean {
  return !initialBooking || !isSameSlot(slot, initialBooking);
}

export function isReinstatement(
  { status }: Pick<Booking, "status">,
  { initialBooking, now }: DraftContext,
): boolean {
  if (!initialBooking || status === "cancelled") return false;
  return getEffectiveStatus(initialBooking, now) === "cancelled";
}
