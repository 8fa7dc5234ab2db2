import {
  BOOKING_ID,
  buildBooking,
  buildBookingMoney,
  buildPayment,
  buildPendingChange,
  buildTables,
  buildWaitlistEntry,
} from "@test/records";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildMoneyUpdate,
  buildPaymentCreate,
  buildPaymentVoid,
  buildRejectedChange,
} from "@test/sync/changes";

import { applyPendingChanges } from "./applyPendingChanges";
import type { Change } from "./changes";
import type { RecordLists } from "./tables";

function applyChange(records: RecordLists, change: Change) {
  return applyPendingChanges(buildTables(records), [buildPendingChange(change)]);
}

it("shows a new record with the server's defaults", () => {
  const { bookings } = applyChange({}, buildBookingCreate());

  const savedAt = "2027-06-08T09:00:00.000Z";
  expect(bookings.get(BOOKING_ID)).toEqual(
    buildBooking({ createdAt: savedAt, updatedAt: savedAt }),
  );
});

it("changes only the fields that an update defines", () => {
  const edit = buildBookingUpdate({ notes: "No fireworks", guestCount: undefined });

  const { bookings } = applyChange({ bookings: [buildBooking()] }, edit);

  expect(bookings.get(BOOKING_ID)).toEqual(buildBooking({ notes: "No fireworks" }));
});

it("hides a deleted record", () => {
  const entry = buildWaitlistEntry();
  const deletion: Change = {
    entity: "waitlistEntries",
    op: "delete",
    recordId: entry.id,
    payload: null,
  };

  expect(applyChange({ waitlistEntries: [entry] }, deletion).waitlistEntries.size).toBe(0);
});

it("ignores an update of a record that no longer exists", () => {
  expect(applyChange({}, buildBookingUpdate({ guestCount: 1 })).bookings.size).toBe(0);
});

it("creates a booking's money with its first total", () => {
  const { bookingMoney } = applyChange({}, buildMoneyUpdate({ totalAmount: 5 }));

  expect(bookingMoney.get(BOOKING_ID)).toMatchObject({ bookingId: BOOKING_ID, totalAmount: 5 });
});

it("clears the expiry and the cancellation of an expired option that is confirmed", () => {
  const optionExpiresAt = "2027-06-01T20:59:00Z";
  const option = buildBooking({
    status: "cancelled",
    cancellationCause: "expired",
    optionExpiresAt,
  });
  const confirmation = buildBookingUpdate({ previousStatus: "option", status: "booked" });

  const { bookings } = applyChange({ bookings: [option] }, confirmation);

  expect(bookings.get(BOOKING_ID)).toEqual(buildBooking());
});

it("shows neither a rejected booking nor its deposit", () => {
  const serverTables = buildTables();
  const queue = [
    buildRejectedChange(buildBookingCreate()),
    buildPendingChange(buildPaymentCreate()),
  ];

  expect(applyPendingChanges(serverTables, queue)).toEqual(serverTables);
});

it("shows a payment once when it is both queued and on the server", () => {
  const change = buildPaymentCreate();
  const payment = buildPayment({ id: change.recordId });

  expect([...applyChange({ payments: [payment] }, change).payments.values()]).toEqual([payment]);
});

it("keeps the identity of a table that a further change does not touch", () => {
  const serverTables = buildTables({ bookings: [buildBooking()] });
  const deposit = buildPendingChange(buildPaymentCreate());
  const edit = buildPendingChange(buildBookingUpdate({ guestCount: 1 }));
  const { payments } = applyPendingChanges(serverTables, [deposit]);

  expect(applyPendingChanges(serverTables, [deposit, edit]).payments).toBe(payments);
});

describe("the refund decision of a cancelled booking", () => {
  const deposit = buildPayment();
  const refund = buildPayment({ kind: "refund" });
  const records = {
    bookings: [buildBooking({ status: "cancelled" })],
    bookingMoney: [buildBookingMoney({ isRefundDecided: true })],
    payments: [deposit, refund],
  };

  it.each([
    [false, "a payment", buildPaymentCreate()],
    [false, "a voided refund", buildPaymentVoid(refund.id)],
    [
      false,
      "a reinstatement",
      buildBookingUpdate({ previousStatus: "cancelled", status: "booked" }),
    ],
    [true, "a refund", buildPaymentCreate({ kind: "refund" })],
    [true, "a voided payment", buildPaymentVoid(deposit.id)],
    [true, "a payment that the server has", { ...buildPaymentCreate(), recordId: deposit.id }],
    [true, "a note", buildBookingUpdate({ notes: "Called" })],
  ])("has isRefundDecided=%s after %s", (isRefundDecided, _, change) => {
    const { bookingMoney } = applyChange(records, change);

    expect(bookingMoney.get(BOOKING_ID)).toMatchObject({ isRefundDecided });
  });
});

it.each([
  ["2027-06-09", "2027-06-09T20:59:00.000Z"],
  ["2027-06-11", "2027-06-11T12:00:00Z"],
])("ends an option that is moved to %s at %s", (date, expectedExpiry) => {
  const option = buildBooking({ status: "option", optionExpiresAt: "2027-06-11T12:00:00Z" });
  const move = buildBookingUpdate({ hallId: option.hallId, date, session: option.session });

  const { bookings } = applyChange({ bookings: [option] }, move);

  expect(bookings.get(BOOKING_ID)?.optionExpiresAt).toBe(expectedExpiry);
});
