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
  if (!rejectedChange?.payload || rejectedChange.entity === "payments") return rejectedChange;
  const laterFields = listDependents(queue, (change) => change === rejectedChange)
    .filter((change) => isSameRecord(change, rejectedChange))
    .flatMap(listFields)
    .filter(([name]) => !STATUS_FIELDS.includes(name));
  return replaceFields(rejectedChange, [...listFields(rejectedChange), ...laterFields]);
}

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
  const replacedNames = listReplacedFieldNames(rejectedChange, corrections[replacementIndex]);
  const remainingDependents = dependents
    .map((change) =>
      isSameRecord(change, rejectedChange) ? omitFields(change, replacedNames) : change,
    )
    .filter((change) => !isEmptyUpdate(change));
  return [
    ...queue.filter((change) => change !== rejectedChange && !dependents.includes(change)),
    ...corrections.slice(0, replacementIndex + 1),
    ...remainingDependents,
    ...corrections.slice(replacementIndex + 1),
  ];
}

/** Lists the fields that a later edit must not set, because it would undo `replacement`. */
function listReplacedFieldNames(rejectedChange: Change, replacement: Change | undefined): string[] {
  const fields = replacement?.payload ?? {};
  const correctedFields = pickChangedFields<object>(rejectedChange.payload ?? {}, fields);
  if ("status" in correctedFields) return [...Object.keys(fields), ...STATUS_FIELDS];
  return Object.keys(fields).filter(
    (name) => name in correctedFields || !STATUS_FIELDS.includes(name),
  );
}

/** Keeps the change's id, which is safe because a change that waits for another was never sent. */
function omitFields(change: PendingChange, omittedNames: string[]): PendingChange {
  if (change.op !== "update") return change;
  const fields = listFields(change).filter(([name]) => !omittedNames.includes(name));
  const hasTransition = fields.some(([name]) => name === "status" || name === "optionExpiresAt");
  const keptFields = fields.filter(([name]) => hasTransition || name !== "previousStatus");
  return replaceFields(change, keptFields);
}

function listFields(change: Change): [string, unknown][] {
  return Object.entries(change.payload ?? {});
}

function replaceFields<QueuedChange extends PendingChange>(
  change: QueuedChange,
  fields: [string, unknown][],
): QueuedChange {
  return { ...change, payload: Object.fromEntries(fields) };
}
