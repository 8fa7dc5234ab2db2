import type { Change, PendingChange } from "./changes";

function listReferencedIds(change: Change): unknown[] {
  const idFields = Object.entries(change.payload ?? {}).filter(([name]) => name.endsWith("Id"));
  return [change.recordId, ...idFields.map(([, id]): unknown => id)];
}

/** Whether `change` may only be sent after the server has accepted `earlierChange`. */
export function isDependentOn(change: Change, earlierChange: Change): boolean {
  if (earlierChange.op === "create") {
    return listReferencedIds(change).includes(earlierChange.recordId);
  }
  return change.entity === earlierChange.entity && change.recordId === earlierChange.recordId;
}

/** Lists the changes that wait, directly or through others, for one that `isBlocker` matches. */
export function listDependents(
  queue: readonly PendingChange[],
  isBlocker: (change: PendingChange) => boolean,
): PendingChange[] {
  const blockers: PendingChange[] = [];
  const dependents: PendingChange[] = [];
  for (const change of queue) {
    if (change.status === "acknowledged") continue;
    const isDependent = blockers.some((blocker) => isDependentOn(change, blocker));
    if (isDependent) dependents.push(change);
    if (isDependent || isBlocker(change)) blockers.push(change);
  }
  return dependents;
}
