import type { Change } from "./changes";
import { isFailed, listUnsentChanges, type Queue } from "./queue";
import type { Tables } from "./tables";

export type SyncState = "pending" | "failed";

/** By record id. A synced record has no entry. */
export type SyncStates = ReadonlyMap<string, SyncState>;

/** Returns the id of the booking that `change` edits, prices or pays for. */
export function findBookingId(change: Change, tables: Tables): string | undefined {
  if (change.entity === "bookings" || change.entity === "bookingMoney") return change.recordId;
  if (change.entity !== "payments") return undefined;
  if (change.op === "create") return change.payload.bookingId;
  return tables.payments.get(change.recordId)?.bookingId;
}

/** A booking's state covers its money and payments. */
export function buildSyncStates({ queue, tables }: { queue: Queue; tables: Tables }): SyncStates {
  const states = new Map<string, SyncState>();
  for (const change of listUnsentChanges(queue)) {
    const state = isFailed(change) ? "failed" : "pending";
    for (const recordId of [change.recordId, findBookingId(change, tables)]) {
      if (recordId !== undefined && states.get(recordId) !== "failed") states.set(recordId, state);
    }
  }
  return states;
}
