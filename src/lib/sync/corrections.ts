import { type Change, isEmptyUpdate, type PendingChange, pickChangedFields } from "./changes";
import { isSameRecord, listDependents } from "./dependents";
import { findRejectedChange, type Queue } from "./queue";

const SLOT_FIELDS = ["hallId", "date", "session"];

/** The server takes these fields of a booking only together. */
const LINKED_FIELDS: Partial<Record<string, string[]>> = {
  hallId: SLOT_FIELDS,
  date: SLOT_FIELDS,
  session: SLOT_FIELDS,
  status: ["status", "optionExpiresAt", "cancellationReason"],
};

/**
 * Replaces a rejected change with `corrections`, at the end of the queue, because they may refer to
 * records created since. The rejected change's dependents directly follow its replacement, so that
 * the remaining corrections, such as a new total, are applied last.
 */
export function correctChange(queue: Queue, changeId: string, corrections: Queue): Queue {
  const rejectedChange = findRejectedChange(queue, changeId);
  if (!rejectedChange) return [...queue, ...corrections];

  const dependents = listDependents(queue, (change) => change === rejectedChange);
  const replacementIndex = corrections.findIndex((change) => isSameRecord(change, rejectedChange));
  const correctedFields = listCorrectedFields(rejectedChange, corrections[replacementIndex]);
  const remainingDependents = dependents
    .map((change) =>
      isSameRecord(change, rejectedChange) ? omitFields(change, correctedFields) : change,
    )
    .filter((change) => !isEmptyUpdate(change));
  return [
    ...queue.filter((change) => change !== rejectedChange && !dependents.includes(change)),
    ...corrections.slice(0, replacementIndex + 1),
    ...remainingDependents,
    ...corrections.slice(replacementIndex + 1),
  ];
}

function listCorrectedFields(rejectedChange: Change, replacement: Change | undefined): string[] {
  const fields = pickChangedFields<object>(
    rejectedChange.payload ?? {},
    replacement?.payload ?? {},
  );
  return Object.keys(fields).flatMap((name) => LINKED_FIELDS[name] ?? [name]);
}

/** Keeps the change's id, which is safe because a change that waits for another was never sent. */
function omitFields<QueuedChange extends PendingChange>(
  change: QueuedChange,
  fieldNames: string[],
): QueuedChange {
  if (change.payload === null) return change;
  const payload = Object.fromEntries(
    Object.entries(change.payload).filter(([name]) => !fieldNames.includes(name)),
  );
  if (!("status" in payload || "optionExpiresAt" in payload)) delete payload.previousStatus;
  return { ...change, payload };
}
