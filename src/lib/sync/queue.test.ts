import { buildBooking, buildPendingChange, buildTables } from "@test/records";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildClientCreate,
  buildFlaggedChange,
  buildMoneyUpdate,
  buildPaymentCreate,
  buildReadReceipt,
  buildRejectedChange,
} from "@test/sync/changes";

import {
  discardChange,
  recordFailure,
  removeSyncedChanges,
  retryChange,
  selectNextChange,
} from "./queue";

const edit = buildPendingChange(buildBookingUpdate({ notes: "No fireworks" }));
const deposit = buildPendingChange(buildPaymentCreate());
const unrelated = buildPendingChange(buildClientCreate("other"));

describe("selectNextChange", () => {
  it("selects the first change that is not acknowledged", () => {
    const acknowledged = buildPendingChange(buildBookingCreate(), { status: "acknowledged" });

    expect(selectNextChange([acknowledged, edit, unrelated], new Set())).toBe(edit);
  });

  it("holds everything behind a change that has failed four times", () => {
    const failing = buildPendingChange(buildBookingCreate(), { attempts: 4 });

    expect(selectNextChange([failing, unrelated], new Set([failing.id]))).toBeNull();
  });

  it("holds only the dependents of a flagged change", () => {
    const flagged = buildFlaggedChange(buildMoneyUpdate());

    expect(selectNextChange([flagged, deposit, unrelated], new Set([flagged.id]))).toBe(unrelated);
  });

  it("selects a flagged change again in the next pass", () => {
    const flagged = buildFlaggedChange(buildMoneyUpdate());

    expect(selectNextChange([flagged, deposit], new Set())).toBe(flagged);
  });

  it("holds only the dependents of a rejected change", () => {
    const rejected = buildRejectedChange(buildMoneyUpdate());

    expect(selectNextChange([rejected, deposit, unrelated], new Set())).toBe(unrelated);
  });
});

describe("recordFailure", () => {
  it.each([
    [null, "pending"],
    [408, "pending"],
    [429, "pending"],
    [503, "pending"],
    [403, "rejected"],
    [409, "rejected"],
    [422, "rejected"],
  ])("leaves a change that got status %s %s", (status, expectedStatus) => {
    const queue = recordFailure([edit], edit, { status, code: "bad_request" });

    expect(queue).toMatchObject([{ status: expectedStatus, attempts: 1, lastError: { status } }]);
  });
});

describe("retryChange", () => {
  it("makes a rejected change pending under the same id", () => {
    const rejected = buildRejectedChange(buildBookingCreate());

    expect(retryChange([rejected], rejected.id)).toEqual([
      { ...rejected, status: "pending", attempts: 0, lastError: null },
    ]);
  });
});

describe("discardChange", () => {
  it("discards a rejected booking with its edit and deposit", () => {
    const rejected = buildRejectedChange(buildBookingCreate());

    expect(discardChange([rejected, edit, deposit, unrelated], rejected.id)).toEqual([unrelated]);
  });

  it("keeps the payment behind a rejected price", () => {
    const rejected = buildRejectedChange(buildMoneyUpdate());

    expect(discardChange([rejected, deposit], rejected.id)).toEqual([deposit]);
  });

  it("keeps the later edit behind a rejected edit", () => {
    const rejected = buildRejectedChange(buildBookingUpdate({ guestCount: 900 }));

    expect(discardChange([rejected, edit], rejected.id)).toEqual([edit]);
  });

  it("keeps a flagged change, which the server may have applied", () => {
    const flagged = buildFlaggedChange(buildPaymentCreate());

    expect(discardChange([flagged], flagged.id)).toEqual([flagged]);
  });
});

describe("removeSyncedChanges", () => {
  const serverTables = buildTables({ bookings: [buildBooking()] });

  it("removes an acknowledged change", () => {
    expect(removeSyncedChanges([{ ...edit, status: "acknowledged" }], serverTables)).toEqual([]);
  });

  it("removes a rejected read receipt", () => {
    expect(removeSyncedChanges([buildRejectedChange(buildReadReceipt())], serverTables)).toEqual(
      [],
    );
  });

  it("keeps an unsent read receipt", () => {
    const queue = [buildPendingChange(buildReadReceipt())];

    expect(removeSyncedChanges(queue, serverTables)).toEqual(queue);
  });

  it("removes a create whose record has arrived, but not its edit", () => {
    const create = buildPendingChange(buildBookingCreate());

    expect(removeSyncedChanges([create, edit], serverTables)).toEqual([edit]);
  });
});
