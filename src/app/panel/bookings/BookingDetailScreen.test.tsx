import { screen } from "@testing-library/react-native";

import type { Booking } from "@/lib/api/types";
import type { RecordLists } from "@/lib/sync/tables";
import { answerDatePicker, pressButton } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildBookingMoney,
  buildBusiness,
  buildMember,
  buildPayment,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingDetailScreen } from "./BookingDetailScreen";

const BOOKED = buildBooking();
const OPTION = buildBooking({ status: "option", optionExpiresAt: "2027-06-11T20:59:00Z" });
const EXPIRED_OPTION = { ...OPTION, optionExpiresAt: "2027-06-07T20:59:00Z" };
const CANCELLED = buildBooking({
  status: "cancelled",
  cancellationCause: "manual",
  cancellationReason: "Postponed",
});
const STAFF = buildMember({ role: "staff" });

function renderDetail(booking: Booking, records?: RecordLists) {
  return renderScreen(BookingDetailScreen, {
    params: { bookingId: BOOKING_ID },
    records: { bookings: [booking], ...records },
  });
}

it.each([
  ["Sunday, 20 June 2027", BOOKED],
  ["WEDDING · IN 12 DAYS", BOOKED],
  ["Garden ceremony", { ...BOOKED, notes: "Garden ceremony" }],
  ["Erased client", { ...BOOKED, clientId: "erased" }],
  ["Held until 11 June, 23:59", OPTION],
  ["3 days left", OPTION],
  ["14 h left", { ...OPTION, optionExpiresAt: "2027-06-08T23:30:00Z" }],
  ["The option expired", EXPIRED_OPTION],
  ["Reason: Postponed", CANCELLED],
  ["This record no longer exists.", { ...BOOKED, id: "other" }],
])("shows %j", async (expectedText, booking) => {
  await renderDetail(booking);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["Edit", "BookingForm"],
  ["Add payment", "PaymentForm"],
  ["Send offer", "SendOffer"],
  ["Move date", "MoveBooking"],
])("%s opens %s", async (label, name) => {
  const { getOpenedRoute } = await renderDetail(BOOKED, { bookingMoney: [buildBookingMoney()] });

  await pressButton(label);

  expect(getOpenedRoute()).toMatchObject({ name, params: { bookingId: BOOKING_ID } });
});

it.each([
  ["a cancelled booking", CANCELLED, []],
  ["an expired option", EXPIRED_OPTION, []],
  ["a booking that is paid in full", BOOKED, [buildPayment({ amount: 100_000_00 })]],
])("offers no payment for %s", async (_description, booking, payments) => {
  await renderDetail(booking, { bookingMoney: [buildBookingMoney()], payments });

  expect(screen.queryByRole("button", { name: "Add payment" })).not.toBeOnTheScreen();
});

it("offers the contract as a PDF", async () => {
  await renderDetail(BOOKED);

  await pressButton("Contract");

  expect(screen.getByRole("button", { name: "PDF in Turkish" })).toBeOnTheScreen();
});

describe("permissions", () => {
  it("offers staff neither offers nor the contract", async () => {
    await renderDetail(BOOKED, { members: [STAFF] });

    expect(screen.queryByRole("button", { name: /Send offer|Contract/ })).not.toBeOnTheScreen();
  });

  it.each([
    ["staff who may not edit", { members: [{ ...STAFF, canEditBooking: false }] }],
    ["an expired trial", { businesses: [buildBusiness({ trialEndsAt: "2027-06-01T00:00:00Z" })] }],
  ])("offers no change for %s", async (_description, records) => {
    await renderDetail(OPTION, records);

    expect(screen.queryByRole("button", { name: /^(Confirm|Extend|Move)/ })).not.toBeOnTheScreen();
  });

  it.each([true, false])(
    "lists cancelling in the menu if canCancelBooking=%s",
    async (canCancelBooking) => {
      await renderDetail(BOOKED, { members: [{ ...STAFF, canCancelBooking }] });

      await pressButton("More actions");

      expect(screen.queryByRole("button", { name: "Cancel booking" }) !== null).toBe(
        canCancelBooking,
      );
    },
  );
});

describe("confirming", () => {
  async function confirmOption(records?: RecordLists) {
    const renderResult = await renderDetail(OPTION, records);
    await pressButton("Confirm");
    await pressButton("Confirm booking");
    return renderResult;
  }

  it("queues the transition", async () => {
    const { getQueue } = await confirmOption();

    expect(getQueue()).toMatchObject([{ payload: { status: "booked", previousStatus: "option" } }]);
  });

  it.each([
    ["BookingPrice", {}],
    ["PaymentForm", { bookingMoney: [buildBookingMoney()] }],
  ])("leads the owner on to %s", async (name, records) => {
    const { getOpenedRoute } = await confirmOption(records);

    expect(getOpenedRoute()).toMatchObject({ name });
  });

  it.each([
    ["staff", { members: [STAFF] }],
    ["a paid deposit", { bookingMoney: [buildBookingMoney()], payments: [buildPayment()] }],
  ])("opens no money sheet for %s", async (_description, records) => {
    const { getOpenedRoute } = await confirmOption(records);

    expect(getOpenedRoute()).toBeUndefined();
  });
});

describe("extending", () => {
  it("adds the chosen days to the current expiry", async () => {
    const { getQueue } = await renderDetail(OPTION);
    await pressButton("Extend option");

    await pressButton(/3 more days/);

    expect(getQueue()).toMatchObject([
      { payload: { optionExpiresAt: "2027-06-14T20:59:00.000Z", previousStatus: "option" } },
    ]);
  });

  it("shows a picked expiry date at once", async () => {
    await renderDetail(OPTION);
    await pressButton("Extend option");
    await pressButton("Choose a date");

    await answerDatePicker("2027-06-16");

    expect(screen.getByText("Held until 16 June, 23:59")).toBeOnTheScreen();
  });
});

describe("reinstating", () => {
  it.each([
    [/Book it firmly/, CANCELLED, { status: "booked", previousStatus: "cancelled" }],
    [
      /Hold as an option/,
      CANCELLED,
      { status: "option", optionExpiresAt: "2027-06-11T20:59:00.000Z" },
    ],
    [/Book it firmly/, EXPIRED_OPTION, { status: "booked", previousStatus: "option" }],
  ])("queues %s while the slot is free (case %#)", async (label, booking, payload) => {
    const { getQueue } = await renderDetail(booking);
    await pressButton("Reinstate");

    await pressButton(label);

    expect(getQueue()).toMatchObject([{ payload }]);
  });

  it("leads to another slot when its own is taken", async () => {
    const bookings = [CANCELLED, buildBooking({ id: "other" })];
    const { getOpenedRoute } = await renderDetail(CANCELLED, { bookings });
    await pressButton("Reinstate");

    await pressButton("Choose another session");

    expect(getOpenedRoute()).toMatchObject({
      name: "BookingForm",
      params: { bookingId: BOOKING_ID, defaults: { status: "booked" } },
    });
  });
});
