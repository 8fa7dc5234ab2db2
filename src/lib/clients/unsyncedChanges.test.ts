import type { Change } from "@/lib/sync/changes";
import {
  BOOKING_ID,
  buildBooking,
  buildPayment,
  buildPendingChange,
  buildTables,
  buildWaitlistEntry,
  CLIENT_ID,
} from "@test/records";

import { hasUnsyncedClientChanges } from "./unsyncedChanges";

const tables = buildTables({ bookings: [buildBooking()], payments: [buildPayment({ id: "1" })] });
const clientUpdate: Change = {
  entity: "clients",
  op: "update",
  recordId: CLIENT_ID,
  payload: { notes: "VIP" },
};

it.each<Change>([
  clientUpdate,
  { entity: "bookings", op: "update", recordId: BOOKING_ID, payload: { notes: "VIP" } },
  { entity: "payments", op: "update", recordId: "1", payload: { reason: "Typo" } },
  { entity: "waitlistEntries", op: "create", recordId: "2", payload: buildWaitlistEntry() },
])("finds a pending $op of the client's $entity", (change) => {
  const queue = [buildPendingChange(change)];

  expect(hasUnsyncedClientChanges({ queue, tables }, CLIENT_ID)).toBe(true);
});

it("ignores an acknowledged change", () => {
  const queue = [buildPendingChange(clientUpdate, { status: "acknowledged" })];

  expect(hasUnsyncedClientChanges({ queue, tables }, CLIENT_ID)).toBe(false);
});

it("ignores another client's change", () => {
  const queue = [buildPendingChange(clientUpdate)];

  expect(hasUnsyncedClientChanges({ queue, tables }, "other")).toBe(false);
});
