import type { KeyValueStorage } from "@/services/types";

import { getMemberPrefix } from "./memberStorage";
import type { Queue } from "./queue";

/** A new format needs a migration in `readQueue`: a queue is never discarded. */
const QUEUE_FORMAT_VERSION = 1;

/** Android writes a value over 2 MB but cannot read it back. The margin is for recorded failures. */
const MAX_QUEUE_BYTES = 1_200_000;

interface StoredQueue {
  version: number;
  changes: Queue;
}

export class QueueFullError extends Error {}

export function getQueueKey(memberId: string): string {
  return `${getMemberPrefix(memberId)}queue`;
}

function isCurrentFormat(value: unknown): value is StoredQueue {
  const hasVersion = typeof value === "object" && value !== null && "version" in value;
  return hasVersion && value.version === QUEUE_FORMAT_VERSION;
}

export async function readQueue(storage: KeyValueStorage, memberId: string): Promise<Queue> {
  const json = await storage.getItem(getQueueKey(memberId));
  if (json === null) return [];
  const storedQueue: unknown = JSON.parse(json);
  if (!isCurrentFormat(storedQueue)) {
    throw new Error(`the stored queue does not have version=${QUEUE_FORMAT_VERSION}`);
  }
  return storedQueue.changes;
}

function countBytes(queue: Queue): number {
  return new TextEncoder().encode(JSON.stringify(queue)).length;
}

/** A queue that is over the limit may still shrink. */
export function checkQueueGrowth(previousQueue: Queue, queue: Queue): void {
  const byteCount = countBytes(queue);
  if (byteCount > MAX_QUEUE_BYTES && byteCount > countBytes(previousQueue)) {
    throw new QueueFullError(`the queue's byteCount=${byteCount} exceeds ${MAX_QUEUE_BYTES}`);
  }
}

export function writeQueue(
  storage: KeyValueStorage,
  memberId: string,
  queue: Queue,
): Promise<void> {
  if (queue.length === 0) return storage.removeItem(getQueueKey(memberId));
  const storedQueue: StoredQueue = { version: QUEUE_FORMAT_VERSION, changes: queue };
  return storage.setItem(getQueueKey(memberId), JSON.stringify(storedQueue));
}
