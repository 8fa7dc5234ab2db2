import type { sync } from "@/i18n/en/sync";
import type { Schemas } from "@/lib/api/types";
import type { Change } from "@/lib/sync/changes";

type ChangeKind = keyof typeof sync.change;

/** Names a change after its most significant effect. */
export function getChangeKind(change: Change): ChangeKind {
  switch (change.entity) {
    case "halls":
      return change.op === "create" ? "hallCreated" : `hall${getEditKind(change.payload)}`;
    case "packages":
      return change.op === "create" ? "packageCreated" : `package${getEditKind(change.payload)}`;
    case "hallClosures":
      return change.op === "create" ? "closureCreated" : "closureRemoved";
    case "clients":
      return change.op === "create" ? "clientCreated" : "clientEdited";
    case "waitlistEntries":
      return change.op === "create" ? "waitlistAdded" : "waitlistRemoved";
    case "bookings":
      if (change.op === "update") return getBookingUpdateKind(change.payload);
      return change.payload.status === "option" ? "optionCreated" : "bookingCreated";
    case "payments":
      return change.op === "create" ? change.payload.kind : "paymentVoided";
    case "bookingMoney":
      if (change.payload.totalAmount !== undefined) return "bookingPriced";
      return change.payload.nextDueDate === undefined ? "refundDecided" : "dueDateChanged";
    case "packagePrices":
      return "packagePriced";
    case "reminderSettings":
      return "remindersEdited";
    case "notifications":
      return "notificationMarked";
  }
}

function getEditKind({ archived }: { archived?: boolean }): "Edited" | "Archived" | "Restored" {
  if (archived === undefined) return "Edited";
  return archived ? "Archived" : "Restored";
}

function getBookingUpdateKind(payload: Schemas["BookingUpdate"]): ChangeKind {
  if (payload.status === "cancelled") return "bookingCancelled";
  if (payload.previousStatus === "cancelled") return "bookingReinstated";
  if (payload.status === "booked") return "optionConfirmed";
  if (payload.date !== undefined) return "bookingMoved";
  return payload.optionExpiresAt === undefined ? "bookingEdited" : "optionExtended";
}
