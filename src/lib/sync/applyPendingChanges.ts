import { isExpiryAfterEvent } from "@/lib/bookings/optionExpiry";
import { getEndOfDay } from "@/lib/dates";

import type { PendingChange } from "./changes";
import { listOrphans } from "./dependents";
import { buildNewRecord, getChangedFields } from "./pendingFields";
import type { Queue } from "./queue";
import {
  createEmptyTables,
  type EntityName,
  mergeTable,
  mergeTables,
  type MutableTables,
  type RecordByEntity,
  type Table,
  type Tables,
} from "./tables";

/** The server's records, and the versions that the changes applied so far have made of them. */
interface Overlay {
  serverTables: Tables;
  updates: MutableTables;
}

const lastMergeByServerTable = new WeakMap<Table, { updatesJson: string; table: Table }>();

/** Returns what the screens show: the server's last state with the queue applied on top. */
export function applyPendingChanges(serverTables: Tables, queue: Queue): Tables {
  const overlay = { serverTables, updates: createEmptyTables() };
  const orphans = new Set(listOrphans(queue, (change) => change.status === "rejected"));
  for (const change of queue) {
    if (change.status === "rejected" || orphans.has(change)) continue;
    resetRefundDecision(overlay, change);
    applyChange(overlay, change);
    clampOptionExpiry(overlay, change);
  }
  return mergeTables(serverTables, overlay.updates, mergeTableMemoized);
}

/** Screens rebuild their indexes for each new table, so equal updates must give the same table. */
function mergeTableMemoized(serverTable: Table, updates: Table): Table {
  const updatesJson = JSON.stringify([...updates.values()]);
  const lastMerge = lastMergeByServerTable.get(serverTable);
  if (lastMerge?.updatesJson === updatesJson) return lastMerge.table;
  const table = mergeTable(serverTable, updates);
  lastMergeByServerTable.set(serverTable, { updatesJson, table });
  return table;
}

function findRecord<Entity extends EntityName>(
  { serverTables, updates }: Overlay,
  entity: Entity,
  recordId: string,
): RecordByEntity[Entity] | undefined {
  return updates[entity].get(recordId) ?? serverTables[entity].get(recordId);
}

function applyChange(overlay: Overlay, change: PendingChange): void {
  const table: Map<string, object> = overlay.updates[change.entity];
  const record = findRecord(overlay, change.entity, change.recordId);
  if (record && change.op !== "create") {
    table.set(change.recordId, { ...record, ...getChangedFields(change) });
  } else if (!record && canCreateRecord(change)) {
    const [businessId] = overlay.serverTables.businesses.keys();
    table.set(change.recordId, { businessId, ...buildNewRecord(change) });
  }
}

/** The first update of a price creates its record. */
function canCreateRecord({ op, entity }: PendingChange): boolean {
  return op === "create" || entity === "bookingMoney" || entity === "packagePrices";
}

/** As on the server, an option that is moved to before its expiry ends on the event's day. */
function clampOptionExpiry({ updates }: Overlay, { entity, recordId }: PendingChange): void {
  const booking = entity === "bookings" ? updates.bookings.get(recordId) : undefined;
  if (!booking || !isExpiryAfterEvent(booking)) return;
  updates.bookings.set(recordId, { ...booking, optionExpiresAt: getEndOfDay(booking.date) });
}

/** As on the server, a refund decision covers neither more money nor a reinstated booking. */
function resetRefundDecision(overlay: Overlay, change: PendingChange): void {
  const bookingId = findReinstatedBookingId(overlay, change) ?? findPaidBookingId(overlay, change);
  if (bookingId === null) return;
  const money = findRecord(overlay, "bookingMoney", bookingId);
  if (!money?.isRefundDecided) return;
  overlay.updates.bookingMoney.set(bookingId, { ...money, isRefundDecided: false });
}

function findReinstatedBookingId(overlay: Overlay, change: PendingChange): string | null {
  if (change.entity !== "bookings" || change.op !== "update") return null;
  const { status, previousStatus } = change.payload;
  const isCancelled = findRecord(overlay, "bookings", change.recordId)?.status === "cancelled";
  const isActivated = previousStatus !== undefined && status !== "cancelled";
  return isCancelled && isActivated ? change.recordId : null;
}

/** Returns the id of the booking whose paid amount `change` raises. */
function findPaidBookingId(overlay: Overlay, change: PendingChange): string | null {
  if (change.entity !== "payments") return null;
  const payment = findRecord(overlay, "payments", change.recordId);
  if (change.op === "create") {
    return !payment && change.payload.kind !== "refund" ? change.payload.bookingId : null;
  }
  return payment?.kind === "refund" && payment.voidedAt === null ? payment.bookingId : null;
}
