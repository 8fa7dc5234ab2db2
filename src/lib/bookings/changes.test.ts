import type { Booking } from "@/lib/api/types";
import { buildDraft, buildDraftContext } from "@test/bookingDrafts";
import { buildBooking, CLIENT_ID, HALL_ID } from "@test/records";

import { buildDraftChanges } from "./changes";
import type { BookingDraft } from "./draft";

const OPTION = buildBooking({ status: "option", optionExpiresAt: "2027-06-11T12:00:00Z" });

function buildPayloads(fields: Partial<BookingDraft>, initialBooking?: Booking) {
  const context = buildDraftContext(initialBooking);
  return buildDraftChanges(buildDraft(fields), CLIENT_ID, context).map(({ payload }) => payload);
}

it.each([
  [{ status: "booked" }, null],
  [{ status: "option" }, "2027-06-11T20:59:00.000Z"],
  [{ status: "option", date: "2027-06-09" }, "2027-06-09T20:59:00.000Z"],
] as const)("creates %j with the expiry %s", (fields, optionExpiresAt) => {
  expect(buildPayloads(fields)).toMatchObject([{ optionExpiresAt }]);
});

it("builds nothing for an unchanged booking", () => {
  expect(buildPayloads({}, buildBooking())).toEqual([]);
});

it("keeps the time of an expiry whose date is unchanged", () => {
  expect(buildPayloads({ status: "option", notes: "Edited" }, OPTION)).toEqual([
    { notes: "Edited" },
  ]);
});

it("sends the whole slot when a part of it changes", () => {
  expect(buildPayloads({ session: "day" }, buildBooking())).toEqual([
    { hallId: HALL_ID, date: "2027-06-20", session: "day" },
  ]);
});

it("sends a new status with the previous one", () => {
  expect(buildPayloads({ status: "booked" }, OPTION)).toEqual([
    { status: "booked", previousStatus: "option" },
  ]);
});

it("sends a new expiry with the previous status", () => {
  expect(buildPayloads({ status: "option", optionExpiryDate: "2027-06-15" }, OPTION)).toEqual([
    { optionExpiresAt: "2027-06-15T20:59:00.000Z", previousStatus: "option" },
  ]);
});

it("ends a reinstated option on the day of an event that is before its expiry", () => {
  const fields = { status: "option", date: "2027-06-09", optionExpiryDate: "2027-06-11" } as const;

  expect(buildPayloads(fields, buildBooking({ status: "cancelled" }))).toMatchObject([
    { optionExpiresAt: "2027-06-09T20:59:00.000Z" },
  ]);
});

it("does not cancel an expired option whose notes are edited", () => {
  const expiredOption = { ...OPTION, optionExpiresAt: "2027-06-07T20:59:00Z" };

  expect(buildPayloads({ status: "cancelled", notes: "Edited" }, expiredOption)).toEqual([
    { notes: "Edited" },
  ]);
});
