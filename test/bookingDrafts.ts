import type { Booking } from "@/lib/api/types";
import type { BookingDraft, DraftContext } from "@/lib/bookings/draft";
import type { RecordLists } from "@/lib/sync/tables";

import { BOOKING_ID, buildBooking, buildTables, NOW } from "./records";

/** With its defaults, the draft of an unchanged `buildBooking()`. */
export function buildDraft(overrides: Partial<BookingDraft> = {}): BookingDraft {
  const { hallId, date, session, eventType, packageId, guestCount, status, notes } = buildBooking();
  const fields = { hallId, date, session, eventType, packageId, guestCount, status, notes };
  return { ...fields, optionExpiryDate: "2027-06-11", ...overrides };
}

export function buildDraftContext(
  initialBooking?: Booking,
  records: RecordLists = {},
): DraftContext {
  const tables = buildTables({ bookings: initialBooking ? [initialBooking] : [], ...records });
  return { bookingId: BOOKING_ID, initialBooking, tables, now: NOW };
}
