import { buildDraft, buildDraftContext } from "@test/bookingDrafts";
import { buildBooking, buildHall, buildHallClosure, TODAY } from "@test/records";

import { findSlotConflict, listDraftErrors } from "./validation";

describe("listDraftErrors", () => {
  it.each([
    [{ date: "2027-06-07" }, "date", "date_in_past"],
    [{ date: "2037-06-09" }, "date", "date_too_far"],
    [{ guestCount: 601 }, "guestCount", "over_capacity"],
    [{ guestCount: null }, "guestCount", "required"],
    [{ hallId: "" }, "hallId", "required"],
    [{ status: "option", optionExpiryDate: "2027-06-07" }, "optionExpiryDate", "date_in_past"],
  ] as const)("refuses a new booking with %j", (fields, field, code) => {
    expect(listDraftErrors(buildDraft(fields), buildDraftContext())).toMatchObject([
      { field, code },
    ]);
  });

  it.each([{ date: TODAY }, { date: "2037-06-08" }, { guestCount: 600 }])(
    "accepts a new booking with %j",
    (fields) => {
      expect(listDraftErrors(buildDraft(fields), buildDraftContext())).toEqual([]);
    },
  );

  it.each([
    ["archived", buildHall({ archived: true })],
    ["session_not_offered", buildHall({ sessions: ["day"] })],
  ])("reports %s for a hall that cannot take the booking", (code, hall) => {
    const context = buildDraftContext(undefined, { halls: [hall] });

    expect(listDraftErrors(buildDraft(), context)).toMatchObject([{ code }]);
  });

  it.each([{ date: "2026-01-01" }, { guestCount: 900 }, { guestCount: null }])(
    "accepts an edit that keeps the imported %j",
    (fields) => {
      const context = buildDraftContext(buildBooking(fields));

      expect(listDraftErrors(buildDraft({ ...fields, notes: "Edited" }), context)).toEqual([]);
    },
  );

  it("checks the capacity when only the hall changes", () => {
    const halls = [buildHall(), buildHall({ id: "terrace", capacity: 150 })];
    const context = buildDraftContext(buildBooking(), { halls });

    expect(listDraftErrors(buildDraft({ hallId: "terrace" }), context)).toEqual([
      { field: "guestCount", code: "over_capacity", limit: 150 },
    ]);
  });

  it("refuses to reinstate a past event as an option", () => {
    const date = "2027-06-01";
    const context = buildDraftContext(buildBooking({ date, status: "cancelled" }));

    expect(listDraftErrors(buildDraft({ date, status: "option" }), context)).toEqual([
      { field: "date", code: "date_in_past" },
    ]);
  });
});

describe("findSlotConflict", () => {
  const otherBooking = buildBooking({ id: "other" });
  const cancelledBooking = buildBooking({ status: "cancelled" });

  it("finds another booking in the slot", () => {
    const context = buildDraftContext(undefined, { bookings: [otherBooking] });

    expect(findSlotConflict(buildDraft(), context)).toEqual({
      status: "booked",
      booking: otherBooking,
    });
  });

  it("finds a closure", () => {
    const context = buildDraftContext(undefined, { hallClosures: [buildHallClosure()] });

    expect(findSlotConflict(buildDraft({ date: "2027-06-15" }), context)?.status).toBe("closed");
  });

  it("ignores an option past its expiry", () => {
    const option = buildBooking({
      id: "other",
      status: "option",
      optionExpiresAt: "2027-06-07T20:59:00Z",
    });
    const context = buildDraftContext(undefined, { bookings: [option] });

    expect(findSlotConflict(buildDraft(), context)).toBeNull();
  });

  it("ignores the new booking itself once it is queued", () => {
    const context = buildDraftContext(undefined, { bookings: [buildBooking()] });

    expect(findSlotConflict(buildDraft(), context)).toBeNull();
  });

  it.each([
    ["booked", true],
    ["cancelled", false],
  ] as const)(
    "a cancelled booking saved as %s conflicts with its successor: %s",
    (status, expected) => {
      const context = buildDraftContext(cancelledBooking, {
        bookings: [cancelledBooking, otherBooking],
      });

      expect(findSlotConflict(buildDraft({ status }), context) !== null).toBe(expected);
    },
  );
});
