/** The fields that a record is expected to have once the server has applied a change. */

import type { Booking, Schemas } from "@/lib/api/types";

import type { PendingChange } from "./changes";
import type { EntityName, RecordByEntity } from "./tables";

/** The values that the server gives to fields that a new record's payload leaves out. */
const DEFAULT_FIELDS: { [Entity in EntityName]?: Partial<RecordByEntity[Entity]> } = {
  halls: { sessions: ["day", "evening"], archived: false },
  clients: { notes: "" },
  bookings: {
    packageId: null,
    optionExpiresAt: null,
    notes: "",
    cancellationCause: null,
    cancellationReason: "",
  },
  waitlistEntries: { eventType: "wedding", guestCount: null, notes: "" },
  packages: { notes: "", archived: false },
  bookingMoney: { totalAmount: null, nextDueDate: null, isRefundDecided: false },
  // Receipt numbers start at 1 and are assigned by the server.
  payments: { isOpening: false, receiptNumber: 0, voidedAt: null, voidReason: "" },
};

export function buildNewRecord(change: PendingChange): object {
  return {
    id: change.recordId,
    createdAt: change.createdAt,
    updatedAt: change.createdAt,
    deletedAt: null,
    ...DEFAULT_FIELDS[change.entity],
    ...getChangedFields(change),
  };
}

/** Leaves out undefined values, as the request's JSON body does. */
export function getChangedFields(change: PendingChange): object {
  const fields = Object.entries(convertPayload(change));
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}

function convertPayload(change: PendingChange): object {
  if (change.op === "create") return change.payload;
  if (change.op === "delete") return { deletedAt: change.createdAt };
  switch (change.entity) {
    case "bookings":
      return convertBookingUpdate(change.payload);
    case "payments":
      return { voidedAt: change.createdAt, voidReason: change.payload.reason };
    case "bookingMoney":
      return { bookingId: change.recordId, ...change.payload };
    case "packagePrices":
      return { packageId: change.recordId, ...change.payload };
    default:
      return change.payload;
  }
}

function convertBookingUpdate(payload: Schemas["BookingUpdate"]): Partial<Booking> {
  const { previousStatus, ...fields } = payload;
  if (previousStatus === undefined) return fields;
  // An extension names no status, and reinstates an option that has expired.
  const status = fields.status ?? "option";
  if (status === "cancelled") return { ...fields, cancellationCause: "manual" };
  const optionExpiresAt = fields.optionExpiresAt ?? null;
  return { ...fields, status, optionExpiresAt, cancellationCause: null, cancellationReason: "" };
}
