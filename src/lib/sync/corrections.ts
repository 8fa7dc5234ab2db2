/** A form corrects a rejected change together with the later edits of the same record. */

import { type Change, isEmptyUpdate, type PendingChange, pickChangedFields } from "./changes";
import { isSameRecord, listDependents } from "./dependents";
import { findRejectedChange, type Queue } from "./queue";

/** A booking's status change is a step of its own, which is not merged into an earlier change. */
const STATUS_FIELDS = ["status", "previousStatus", "optionExpiresAt", "cancellationReason"];

/** Returns the change with the values of the later edits of its record, for a form to start from. */
export function findChangeToCorrect(
  queue: Queue,
  changeId: string | undefined,
): PendingChange | undefined {
  const rejectedChange = queue.find((change) => change.id === changeId);
  if (!rejectedChange) return undefined;
  // A deletion has no fields, and a payment is voided but never edited.
  if (rejectedChange.op === "delete" || rejectedChange.entity === "payments") return rejectedChange;

  const payload = { ...rejectedChange.payload };
  for (const dependent of listDependents(queue, (change) => change === rejectedChange)) {
    if (isSameRecord(dependent, rejectedChange)) {
      Object.assign(payload, omitFields(dependent, STATUS_FIELDS));
    }
  }
  return replacePayload(rejectedChange, payload);
}

/**
 * Replaces a rejected change with `corrections`, at the end of the queue, because they may refer to
 * records created since. The rejected change's dependents directly follow its replacement, so that
 * the remaining corrections, such as a new total, are applied last.
 */
export function correctChange(queue: Queue, changeId: string, corrections: Queue): Queue {
  const rejectedChange = findRejectedChange(queue, changeId);
  if (!rejectedChange) return [...queue, ...corrections];

  const replacement = corrections.find((change) => isSameRecord(change, rejectedChange));
  const supersededFields = replacement ? listSupersededFields(rejectedChange, replacement) : [];
  const dependentsIndex = replacement ? corrections.indexOf(replacement) + 1 : 0;
  const dependents = listDependents(queue, (change) => change === rejectedChange);
  const keptDependents = dependents
    .map((change) =>
      isSameRecord(change, rejectedChange) ? removeFromEdit(change, supersededFields) : change,
    )
    .filter((change) => !isEmptyUpdate(change));
  return [
    ...queue.filter((change) => change !== rejectedChange && !dependents.includes(change)),
    ...corrections.slice(0, dependentsIndex),
    ...keptDependents,
    ...corrections.slice(dependentsIndex),
  ];
}

/**
 * Lists the fields that a later edit must not set, because it would undo `replacement`. The form did
 * not show later status changes, so those stay unless the user corrected the same field.
 */
function listSupersededFields(rejectedChange: Change, replacement: Change): string[] {
  const formFields = Object.keys(omitFields(replacement, STATUS_FIELDS));
  const correctedFields = Object.keys(
    pickChangedFields<object>(rejectedChange.payload ?? {}, replacement.payload ?? {}),
  );
  const isStatusCorrected = correctedFields.includes("status");
  return [...formFields, ...(isStatusCorrected ? STATUS_FIELDS : correctedFields)];
}

/** Keeps the change's id, which is safe because a change that waits for another was never sent. */
function removeFromEdit(change: PendingChange, fieldNames: string[]): PendingChange {
  if (change.op !== "update") return change;
  const payload = omitFields(change, fieldNames);
  const hasTransition = "status" in payload || "optionExpiresAt" in payload;
  if (!hasTransition) delete payload.previousStatus;
  return replacePayload(change, payload);
}

function omitFields({ payload }: Change, fieldNames: string[]): Record<string, unknown> {
  const fields = Object.entries(payload ?? {});
  return Object.fromEntries(fields.filter(([name]) => !fieldNames.includes(name)));
}

function replacePayload<QueuedChange extends PendingChange>(
  change: QueuedChange,
  payload: object,
): QueuedChange {
  return { ...change, payload };
}
