import type { Change } from "@/lib/sync/changes";
import type { Queue } from "@/lib/sync/queue";
import { findBookingId } from "@/lib/sync/syncStates";
import type { Tables } from "@/lib/sync/tables";

/** Such a change would outlive the client's erasure, and could send their details again. */
export function hasUnsyncedClientChanges(
  { queue, tables }: { queue: Queue; tables: Tables },
  clientId: string,
): boolean {
  return queue.some(
    (change) => change.status !== "acknowledged" && findClientId(change, tables) === clientId,
  );
}

function findClientId(change: Change, tables: Tables): string | undefined {
  if (change.entity === "clients") return change.recordId;
  if (change.payload && "clientId" in change.payload) return change.payload.clientId;
  const bookingId = findBookingId(change, tables);
  return bookingId === undefined ? undefined : tables.bookings.get(bookingId)?.clientId;
}
