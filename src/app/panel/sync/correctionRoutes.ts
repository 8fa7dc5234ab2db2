import type { PanelParamList } from "@/app/navigation/routes";
import type { Permissions } from "@/contexts/membership";
import type { PendingChange } from "@/lib/sync/changes";

type PanelRoute = {
  [Name in keyof PanelParamList]: { name: Name; params: PanelParamList[Name] };
}[keyof PanelParamList];

/** No value that the change's own form can take resolves these. */
const UNCORRECTABLE_CODES = ["forbidden", "status_conflict", "invalid_transition"];

/** Returns the form in which the user can correct a rejected change, or null if there is none. */
export function findCorrectionRoute(
  change: PendingChange,
  permissions: Permissions,
): PanelRoute | null {
  const code = change.lastError?.code ?? "";
  const isRecordMissing = code === "not_found" && change.op !== "create";
  if (isRecordMissing || UNCORRECTABLE_CODES.includes(code)) return null;
  return hasPermission(change, permissions) ? findFormRoute(change) : null;
}

function hasPermission({ entity, op }: PendingChange, permissions: Permissions): boolean {
  switch (entity) {
    case "bookings":
      return op === "create" ? permissions.canCreateBooking : permissions.canEditBooking;
    case "clients":
    case "waitlistEntries":
      return permissions.canEditClients;
    case "packages":
      return permissions.canManagePackages;
    default:
      return permissions.canManageBusiness;
  }
}

function findFormRoute(change: PendingChange): PanelRoute | null {
  const { id: rejectedChangeId, recordId } = change;
  const existingId = change.op === "create" ? undefined : recordId;
  if (change.op === "delete" || "archived" in change.payload) return null;

  switch (change.entity) {
    case "halls":
      return { name: "HallForm", params: { hallId: existingId, rejectedChangeId } };
    case "hallClosures":
      return { name: "ClosureForm", params: { rejectedChangeId } };
    case "clients":
      return { name: "ClientForm", params: { clientId: existingId, rejectedChangeId } };
    case "bookings":
      if (change.payload.status === "cancelled") return null;
      return { name: "BookingForm", params: { bookingId: existingId, rejectedChangeId } };
    case "waitlistEntries": {
      const { hallId, date, session } = change.payload;
      return {
        name: "WaitlistForm",
        params: { slot: { hallId, date, session }, rejectedChangeId },
      };
    }
    case "packages":
    case "packagePrices":
      return { name: "PackageEditor", params: { packageId: existingId, rejectedChangeId } };
    case "bookingMoney":
      return { name: "BookingPrice", params: { bookingId: recordId, rejectedChangeId } };
    case "payments": {
      if (change.op === "update") return null;
      const { bookingId, kind } = change.payload;
      const isRefund = kind === "refund";
      return { name: "PaymentForm", params: { bookingId, isRefund, rejectedChangeId } };
    }
    case "reminderSettings":
    case "notifications":
      return null;
  }
}
