import type { Booking, Schemas } from "@/lib/api/types";

import type { PendingChange } from "./changes";
import { listDependents } from "./dependents";
import type { Queue } from "./queue";
import { createEmptyTables, mergeTables, type RecordByEntity, type Tables } from "./tables";

/** The values that the server gives to fields that a new record's payload leaves out. */
const DEFAULT_FIELDS: { [Entity in keyof Tables]?: Partial<RecordByEntity[Entity]> } = {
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

/** Returns what the screens show: the server's last state with the queue applied on top. */
export function applyPendingChanges(serverTables: Tables, queue: Queue): Tables {
  const [businessId] = serverTables.businesses.keys();
  const updates = createEmptyTables();
  for (const change of listEffectiveChanges(queue)) {
    const table: Map<string, object> = updates[change.entity];
    const record = table.get(change.recordId) ?? serverTables[change.entity].get(change.recordId);
    if (record && change.op !== "create") {
      table.set(change.recordId, { ...record, ...getChangedFields(change) });
    } else if (!record && canCreateRecord(change)) {
      table.set(change.recordId, { businessId, ...buildNewRecord(change) });
    }
  }
  return mergeTables(serverTables, updates);
}

function listEffectiveChanges(queue: Queue): Queue {
  const orphanedChanges = new Set(
    listDependents(queue, (change) => change.status === "rejected" && change.op === "create"),
  );
  return queue.filter((change) => change.status !== "rejected" && !orphanedChanges.has(change));
}

/** The first update of a price creates its record. */
function canCreateRecord({ op, entity }: PendingChange): boolean {
  return op === "create" || entity === "bookingMoney" || entity === "packagePrices";
}

function buildNewRecord(change: PendingChange): object {
  return {
    id: change.recordId,
    createdAt: change.createdAt,
    updatedAt: change.createdAt,
    deletedAt: null,
    ...DEFAULT_FIELDS[change.entity],
    ...getChangedFields(change),
  };
}

function getChangedFields(change: PendingChange): object {
  if (change.op === "create") return change.payload;
  if (change.op === "delete") return { deletedAt: change.createdAt };
  switch (change.entity) {
    case "bookings":
      return getChangedBookingFields(change.payload);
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

function getChangedBookingFields(payload: Schemas["BookingUpdate"]): Partial<Booking> {
  const { previousStatus, ...fields } = payload;
  if (previousStatus === undefined) return fields;
  // An extension names no status, and reinstates an option that has expired.
  const status = fields.status ?? "option";
  if (status === "cancelled") return { ...fields, cancellationCause: "manual" };
  return { ...fields, status, cancellationCause: null, cancellationReason: "" };
}
