import type { SyncStatus } from "./SyncLoop";
import { isFlagged, listUnsentChanges, type Queue } from "./queue";

export type SyncCondition =
  | "storageFailed"
  | "rejected"
  | "paused"
  | "flagged"
  | "offline"
  | "unreachable"
  | "sending"
  | "synced";

export interface SyncSummary {
  condition: SyncCondition;
  /** The number of changes that the condition concerns. */
  count: number;
}

interface SummaryInput extends Pick<SyncStatus, "isOnline" | "hasStorageFailed"> {
  queue: Queue;
  hasPullFailed: boolean;
  isReadOnly: boolean;
}

/** Returns the condition that most needs the user's attention. */
export function summarizeSync(input: SummaryInput): SyncSummary {
  const changes = listUnsentChanges(input.queue);
  const count = changes.length;
  const rejectedCount = changes.filter((change) => change.status === "rejected").length;
  const flaggedCount = changes.filter(isFlagged).length;
  const hasRequestFailed = input.hasPullFailed || changes.some((change) => change.attempts > 0);

  if (input.hasStorageFailed) return { condition: "storageFailed", count };
  if (rejectedCount > 0) return { condition: "rejected", count: rejectedCount };
  if (input.isReadOnly && count > 0) return { condition: "paused", count };
  if (flaggedCount > 0) return { condition: "flagged", count: flaggedCount };
  if (!input.isOnline) return { condition: "offline", count };
  if (hasRequestFailed) return { condition: "unreachable", count };
  return { condition: count > 0 ? "sending" : "synced", count };
}
