import type { Booking, Notification, Offer, WaitlistEntry } from "@/lib/api/types";
import type { Tables } from "@/lib/sync/tables";

/** The record that a notification is about. */
export type NotificationSubject =
  | { entity: "offers"; record: Offer }
  | { entity: "waitlistEntries"; record: WaitlistEntry }
  | { entity: "bookings"; record: Booking };

type SubjectIds = Partial<Pick<Notification, "offerId" | "waitlistEntryId" | "bookingId">>;

/** Returns null if the record is deleted or not synced yet. */
export function findSubject(
  tables: Tables,
  { offerId, waitlistEntryId, bookingId }: SubjectIds,
): NotificationSubject | null {
  if (offerId) {
    const record = tables.offers.get(offerId);
    return record ? { entity: "offers", record } : null;
  }
  if (waitlistEntryId) {
    const record = tables.waitlistEntries.get(waitlistEntryId);
    return record ? { entity: "waitlistEntries", record } : null;
  }
  const record = tables.bookings.get(bookingId ?? "");
  return record ? { entity: "bookings", record } : null;
}
