/** The queue's state transitions, as pure functions. */

import type { RequestFailure } from "@/lib/api/errors";

import type { Change, DeliveryState, PendingChange } from "./changes";
import { listDependents, listOrphans } from "./dependents";
import type { Tables } from "./tables";

export type Queue = readonly PendingChange[];

const FLAG_ATTEMPT_COUNT = 5;
const INITIAL_DELIVERY_STATE: DeliveryState = { status: "pending", attempts: 0, lastError: null };

export function createPendingChange(change: Change, id: string, now: number): PendingChange {
  return { ...change, ...INITIAL_DELIVERY_STATE, id, createdAt: new Date(now).toISOString() };
}

export function isFlagged(change: PendingChange): boolean {
  return change.status === "pending" && change.attempts >= FLAG_ATTEMPT_COUNT;
}

export function isFailed(change: PendingChange): boolean {
  return change.status === "rejected" || isFlagged(change);
}

export function isTransientFailure({ status }: RequestFailure): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}

/**
 * Selects the next change of a pass in which the changes in `failedIds` have already failed.
 * A failed change holds back everything after it until it is flagged, and then only its dependents.
 */
export function selectNextChange(
  queue: Queue,
  failedIds: ReadonlySet<string>,
): PendingChange | null {
  const blockedChanges = new Set(
    listDependents(queue, (change) => change.status === "rejected" || failedIds.has(change.id)),
  );
  for (const change of queue) {
    if (change.status !== "pending" || blockedChanges.has(change)) continue;
    if (!failedIds.has(change.id)) return change;
    if (!isFlagged(change)) return null;
  }
  return null;
}

function updateDeliveryState(queue: Queue, changeId: string, state: Partial<DeliveryState>): Queue {
  return queue.map((change) => (change.id === changeId ? { ...change, ...state } : change));
}

export function acknowledgeChange(queue: Queue, changeId: string): Queue {
  return updateDeliveryState(queue, changeId, { status: "acknowledged", lastError: null });
}

export function recordFailure(queue: Queue, change: PendingChange, failure: RequestFailure): Queue {
  return updateDeliveryState(queue, change.id, {
    status: isTransientFailure(failure) ? "pending" : "rejected",
    attempts: change.attempts + 1,
    lastError: failure,
  });
}

/** The app queues these by itself, so the user is neither shown nor asked about them. */
function isReadReceipt(change: Change): boolean {
  return change.entity === "notifications";
}

/** Lists the changes that the user has saved and the server has not accepted. */
export function listUnsentChanges(queue: Queue): Queue {
  return queue.filter((change) => change.status !== "acknowledged" && !isReadReceipt(change));
}

/** Lists the unsent changes that have not failed and do not wait for a failed one. */
export function listUnblockedChanges(queue: Queue): Queue {
  const dependents = new Set(listDependents(queue, isFailed));
  return listUnsentChanges(queue).filter((change) => !isFailed(change) && !dependents.has(change));
}

export function findRejectedChange(queue: Queue, changeId: string): PendingChange | undefined {
  return queue.find((change) => change.id === changeId && change.status === "rejected");
}

export function retryChange(queue: Queue, changeId: string): Queue {
  if (!findRejectedChange(queue, changeId)) return queue;
  return updateDeliveryState(queue, changeId, INITIAL_DELIVERY_STATE);
}

/**
 * Removes a rejected change and the changes that need the record it creates. Its other dependents
 * are then sent. A change that is not rejected stays, because it may already be on the server.
 */
export function discardChange(queue: Queue, changeId: string): Queue {
  if (!findRejectedChange(queue, changeId)) return queue;
  const orphans = listOrphans(queue, (change) => change.id === changeId);
  return queue.filter((change) => change.id !== changeId && !orphans.includes(change));
}

function isSynced(change: PendingChange, serverTables: Tables): boolean {
  if (change.status === "acknowledged") return true;
  // The server rejects a read receipt only if it has deleted the notification.
  if (isReadReceipt(change)) return change.status === "rejected";
  return change.op === "create" && serverTables[change.entity].has(change.recordId);
}

/** Removes the changes whose result is in `serverTables`, after a pull. */
export function removeSyncedChanges(queue: Queue, serverTables: Tables): Queue {
  const remainingChanges = queue.filter((change) => !isSynced(change, serverTables));
  return remainingChanges.length === queue.length ? queue : remainingChanges;
}
