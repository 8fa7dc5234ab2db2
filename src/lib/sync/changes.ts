import type { RequestFailure } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";

interface Create<Entity, Body> {
  entity: Entity;
  op: "create";
  recordId: string;
  payload: Omit<Body, "id">;
}

interface Update<Entity, Body> {
  entity: Entity;
  op: "update";
  recordId: string;
  /** Only the fields that the user changed. */
  payload: Body;
}

interface Delete<Entity> {
  entity: Entity;
  op: "delete";
  recordId: string;
  payload: null;
}

/** Every write that works offline. */
export type Change =
  | Create<"halls", Schemas["HallCreate"]>
  | Update<"halls", Schemas["HallUpdate"]>
  | Create<"hallClosures", Schemas["HallClosureCreate"]>
  | Delete<"hallClosures">
  | Create<"clients", Schemas["ClientCreate"]>
  | Update<"clients", Schemas["ClientUpdate"]>
  | Create<"bookings", Omit<Schemas["BookingCreate"], "createdAt">>
  | Update<"bookings", Schemas["BookingUpdate"]>
  | Create<"waitlistEntries", Schemas["WaitlistEntryCreate"]>
  | Delete<"waitlistEntries">
  | Create<"packages", Schemas["PackageCreate"]>
  | Update<"packages", Schemas["PackageUpdate"]>
  | Create<"payments", Schemas["PaymentCreate"]>
  // Voiding is the only update of a payment.
  | Update<"payments", Schemas["PaymentVoid"]>
  // These three records have the id of their booking, package and member.
  | Update<"bookingMoney", Schemas["BookingMoneyUpdate"]>
  | Update<"packagePrices", Schemas["PackagePriceUpdate"]>
  | Update<"reminderSettings", Schemas["ReminderSettingUpdate"]>
  | Update<"notifications", Schemas["NotificationUpdate"]>;

export interface DeliveryState {
  /** An acknowledged change stays queued until the pull that contains its result is stored. */
  status: "pending" | "acknowledged" | "rejected";
  attempts: number;
  lastError: RequestFailure | null;
}

/** `id` is sent as the Idempotency-Key. */
export type PendingChange = Change & DeliveryState & { id: string; createdAt: string };

export function isEmptyUpdate({ op, payload }: Change): boolean {
  return op === "update" && Object.values(payload).every((value) => value === undefined);
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends object>(
  initialValues: NoInfer<{ [Field in keyof Values]: unknown }>,
  values: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const field in values) {
    if (JSON.stringify(values[field]) !== JSON.stringify(initialValues[field])) {
      changedFields[field] = values[field];
    }
  }
  return changedFields;
}
