import type { Change, PendingChange } from "./changes";

type Relation = (change: Change, earlierChange: Change) => boolean;
type Predicate = (change: PendingChange) => boolean;

export function isSameRecord(change: Change, otherChange: Change): boolean {
  return change.entity === otherChange.entity && change.recordId === otherChange.recordId;
}

/** Whether `change` edits or references the record that `earlierChange` creates. */
function isUsingCreatedRecord(change: Change, { op, recordId }: Change): boolean {
  if (op !== "create") return false;
  const fields = Object.entries(change.payload ?? {});
  const hasReference = fields.some(([name, value]) => name.endsWith("Id") && value === recordId);
  return hasReference || change.recordId === recordId;
}

/** The server checks a payment against the total that it has when the payment arrives. */
function isPaymentOfTotal(change: Change, earlierChange: Change): boolean {
  return (
    change.entity === "payments" &&
    change.op === "create" &&
    earlierChange.entity === "bookingMoney" &&
    earlierChange.recordId === change.payload.bookingId &&
    earlierChange.payload.totalAmount !== undefined
  );
}

/** Whether `change` may only be sent after the server has accepted `earlierChange`. */
export function isDependentOn(change: Change, earlierChange: Change): boolean {
  return (
    isSameRecord(change, earlierChange) ||
    isUsingCreatedRecord(change, earlierChange) ||
    isPaymentOfTotal(change, earlierChange)
  );
}

/** Lists the changes that wait, directly or through others, for one that `isBlocker` matches. */
export function listDependents(
  queue: readonly PendingChange[],
  isBlocker: Predicate,
): PendingChange[] {
  return listRelatedChanges(queue, isBlocker, isDependentOn);
}

/** Lists the dependents that would name a missing record without the changes that `isRemoved` matches. */
export function listOrphans(
  queue: readonly PendingChange[],
  isRemoved: Predicate,
): PendingChange[] {
  return listRelatedChanges(queue, isRemoved, isUsingCreatedRecord);
}

function listRelatedChanges(
  queue: readonly PendingChange[],
  isRoot: Predicate,
  isRelated: Relation,
): PendingChange[] {
  const ancestors: PendingChange[] = [];
  const descendants: PendingChange[] = [];
  for (const change of queue) {
    if (change.status === "acknowledged") continue;
    const isDescendant = ancestors.some((ancestor) => isRelated(change, ancestor));
    if (isDescendant) descendants.push(change);
    if (isDescendant || isRoot(change)) ancestors.push(change);
  }
  return descendants;
}
