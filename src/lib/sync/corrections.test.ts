import type { Schemas } from "@/lib/api/types";
import { buildPendingChange, HALL_ID } from "@test/records";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildClientCreate,
  buildMoneyUpdate,
  buildPaymentCreate,
  buildRejectedChange,
} from "@test/sync/changes";

import { correctChange, findChangeToCorrect } from "./corrections";

const rejected = buildRejectedChange(buildBookingCreate({ status: "option" }));

const buildEdit = (fields: Schemas["BookingUpdate"]) =>
  buildPendingChange(buildBookingUpdate(fields));
const buildCorrection = (fields: Partial<Schemas["BookingCreate"]> = {}) =>
  buildPendingChange(buildBookingCreate({ status: "option", session: "day", ...fields }));

describe("findChangeToCorrect", () => {
  it("includes the latest queued value of each field", () => {
    const queue = [rejected, buildEdit({ guestCount: 100 }), buildEdit({ guestCount: 250 })];

    expect(findChangeToCorrect(queue, rejected.id)?.payload).toEqual({
      ...rejected.payload,
      guestCount: 250,
    });
  });

  it("leaves out a later status change", () => {
    const queue = [rejected, buildEdit({ previousStatus: "option", status: "cancelled" })];

    expect(findChangeToCorrect(queue, rejected.id)).toEqual(rejected);
  });
});

describe("correctChange", () => {
  it("moves the correction and its dependents behind records created since", () => {
    const deposit = buildPendingChange(buildPaymentCreate());
    const client = buildPendingChange(buildClientCreate("other"));
    const correction = buildCorrection({ clientId: "other" });

    const queue = correctChange([rejected, deposit, client], rejected.id, [correction]);

    expect(queue).toEqual([client, correction, deposit]);
  });

  it("applies a corrected total after the queued one", () => {
    const total = buildPendingChange(buildMoneyUpdate({ totalAmount: 1 }));
    const newTotal = buildPendingChange(buildMoneyUpdate({ totalAmount: 2 }));
    const correction = buildCorrection();

    const queue = correctChange([rejected, total], rejected.id, [correction, newTotal]);

    expect(queue).toEqual([correction, total, newTotal]);
  });

  it("drops a later move that would undo the correction", () => {
    const move = buildEdit({ hallId: HALL_ID, date: "2027-07-01", session: "evening" });
    const correction = buildCorrection();

    expect(correctChange([rejected, move], rejected.id, [correction])).toEqual([correction]);
  });

  it("keeps the fields of a later edit that the correction does not hold", () => {
    const edit = buildEdit({ guestCount: 100, notes: "No fireworks" });

    const queue = correctChange([rejected, edit], rejected.id, [buildCorrection()]);

    expect(queue[1]?.payload).toEqual({ notes: "No fireworks" });
  });

  it("keeps a later confirmation", () => {
    const confirmation = buildEdit({ previousStatus: "option", status: "booked" });

    const queue = correctChange([rejected, confirmation], rejected.id, [buildCorrection()]);

    expect(queue[1]).toEqual(confirmation);
  });

  it.each([{ status: "booked" }, { optionExpiresAt: "2027-06-15T20:59:00Z" }] as const)(
    "drops a later extension after the correction %o",
    (fields) => {
      const extension = buildEdit({
        previousStatus: "option",
        optionExpiresAt: "2027-06-12T20:59:00Z",
      });
      const correction = buildCorrection(fields);

      expect(correctChange([rejected, extension], rejected.id, [correction])).toEqual([correction]);
    },
  );

  it("keeps a correction whose rejected change has left the queue", () => {
    const correction = buildCorrection();

    expect(correctChange([], rejected.id, [correction])).toEqual([correction]);
  });
});
