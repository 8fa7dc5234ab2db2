import { buildPendingChange } from "@test/records";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildClientCreate,
  buildMoneyUpdate,
  buildPaymentCreate,
} from "@test/sync/changes";

import { isDependentOn, listDependents, listOrphans } from "./dependents";

const client = buildPendingChange(buildClientCreate());
const booking = buildPendingChange(buildBookingCreate());
const edit = buildPendingChange(buildBookingUpdate({ notes: "No fireworks" }));
const total = buildPendingChange(buildMoneyUpdate());
const deposit = buildPendingChange(buildPaymentCreate());

describe("isDependentOn", () => {
  it.each([
    ["a booking and its new client", booking, client],
    ["an edit and its record's create", edit, booking],
    ["two edits of one record", edit, buildBookingUpdate({ guestCount: 1 })],
    ["a total and its new booking", total, booking],
    ["a payment and its new booking", deposit, booking],
    ["a payment and its booking's total", deposit, total],
  ])("is true for %s", (_, change, earlierChange) => {
    expect(isDependentOn(change, earlierChange)).toBe(true);
  });

  it.each([
    ["edits of different records", edit, buildBookingUpdate({ guestCount: 1 }, "other")],
    ["a payment and an edit of its booking", deposit, edit],
    ["a total and an edit of its booking", total, edit],
    ["a payment and a due date", deposit, buildMoneyUpdate({ nextDueDate: null })],
    [
      "a payment and another booking's total",
      deposit,
      buildMoneyUpdate({ totalAmount: 1 }, "other"),
    ],
  ])("is false for %s", (_, change, earlierChange) => {
    expect(isDependentOn(change, earlierChange)).toBe(false);
  });
});

describe("listDependents", () => {
  it("includes the changes that wait through another change", () => {
    const dependents = listDependents([client, booking, deposit], (change) => change === client);

    expect(dependents).toEqual([booking, deposit]);
  });

  it("ignores a blocker that the server has acknowledged", () => {
    const acknowledged = buildPendingChange(buildBookingCreate(), { status: "acknowledged" });

    expect(listDependents([acknowledged, edit], (change) => change === acknowledged)).toEqual([]);
  });
});

describe("listOrphans", () => {
  it("lists everything that needs a removed create's record", () => {
    const orphans = listOrphans([client, booking, total, deposit], (change) => change === client);

    expect(orphans).toEqual([booking, total, deposit]);
  });

  it("lists nothing for a removed update", () => {
    expect(listOrphans([total, deposit], (change) => change === total)).toEqual([]);
  });
});
