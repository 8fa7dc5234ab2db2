import { SECOND_MS } from "@/constants/time";

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Doubles from one second. The jitter keeps devices from retrying together after an outage. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}
