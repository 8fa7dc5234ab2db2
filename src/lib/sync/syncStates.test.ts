import { BOOKING_ID, buildPayment, buildPendingChange, buildTables } from "@test/records";
import {
  buildBookingUpdate,
  buildFlaggedChange,
  buildMoneyUpdate,
  buildPaymentCreate,
  buildPaymentVoid,
  buildRejectedChange,
} from "@test/sync/changes";

import { buildSyncStates } from "./syncStates";

const payment = buildPayment();
const tables = buildTables({ payments: [payment] });
const edit = buildBookingUpdate({ guestCount: 250 });

it.each([
  ["pending", "an edit", [buildPendingChange(edit)]],
  ["pending", "a total", [buildPendingChange(buildMoneyUpdate())]],
  ["pending", "a payment", [buildPendingChange(buildPaymentCreate())]],
  ["pending", "a voided payment", [buildPendingChange(buildPaymentVoid(payment.id))]],
  ["failed", "a flagged edit", [buildFlaggedChange(edit)]],
  [
    "failed",
    "an edit behind a rejected one",
    [buildRejectedChange(edit), buildPendingChange(edit)],
  ],
  [undefined, "an acknowledged edit", [buildPendingChange(edit, { status: "acknowledged" })]],
])("gives the state %s to a booking with %s", (expectedState, _, queue) => {
  expect(buildSyncStates({ queue, tables }).get(BOOKING_ID)).toBe(expectedState);
});
