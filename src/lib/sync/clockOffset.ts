import { MINUTE_MS } from "@/constants/time";

const TOLERANCE_MS = 2 * MINUTE_MS;

interface RequestTimes {
  sentAt: number;
  receivedAt: number;
}

/**
 * Returns what to add to the device's clock to get the server's, or 0 if they agree. Any time
 * during the request agrees, because a suspended app reads its response late.
 */
export function calculateClockOffsetMs(
  dateHeader: string | null,
  { sentAt, receivedAt }: RequestTimes,
): number {
  const serverTime = Date.parse(dateHeader ?? "");
  const isClockWrong = serverTime < sentAt - TOLERANCE_MS || serverTime > receivedAt + TOLERANCE_MS;
  return isClockWrong ? serverTime - sentAt : 0;
}
