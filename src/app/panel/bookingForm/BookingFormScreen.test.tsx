import { screen } from "@testing-library/react-native";

import type { RecordLists } from "@/lib/sync/tables";
import { fillField, pickDate, pressButton, pressControl, selectOption } from "@test/interactions";
import {
  buildBooking,
  buildHall,
  buildHallClosure,
  buildMember,
  buildPackage,
  buildPackagePrice,
  CLIENT_ID,
  HALL_ID,
  PACKAGE_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingFormScreen } from "./BookingFormScreen";

const SLOT = { hallId: HALL_ID, date: "2027-06-20", session: "evening" };
const CONFLICT_MESSAGE = "Conflict – choose another session";

function renderFilledForm(records?: RecordLists) {
  const defaults = { ...SLOT, clientId: CLIENT_ID, guestCount: 400 };
  return renderScreen(BookingFormScreen, { params: { defaults }, records });
}

it("queues a new client, the booking, its total and its deposit in order", async () => {
  const { getQueue } = await renderScreen(BookingFormScreen, { params: { defaults: SLOT } });
  await fillField("Client name", "Selin Çelik");
  await fillField("Phone", "0532 000 22 33");
  await fillField("Guests", "400");
  await fillField("Total", "100000");
  await fillField("Deposit received", "30000");

  await pressButton("Save booking");

  expect(getQueue()).toMatchObject([
    { entity: "clients", payload: { name: "Selin Çelik", phone: "+905320002233" } },
    { entity: "bookings", payload: { ...SLOT, guestCount: 400, status: "booked" } },
    { entity: "bookingMoney", payload: { totalAmount: 100_000_00 } },
    { entity: "payments", payload: { amount: 30_000_00, kind: "deposit" } },
  ]);
});

it("returns to the Calendar on the new booking's month and hall", async () => {
  const { getOpenedRoute } = await renderFilledForm();
  await pickDate("Date", "2027-09-04");

  await pressButton("Save booking");

  expect(getOpenedRoute()).toMatchObject({
    name: "Main",
    params: { screen: "Calendar", params: { date: "2027-09-04", hallId: HALL_ID } },
  });
});

it("holds an option until 23:59 on the third day by default", async () => {
  const { getQueue } = await renderFilledForm();
  await pressControl("radio", "Option");

  await pressButton("Save option");

  expect(getQueue()).toMatchObject([
    { payload: { status: "option", optionExpiresAt: "2027-06-11T20:59:00.000Z" } },
  ]);
});

it("names the hall's capacity while other fields are still empty", async () => {
  await renderScreen(BookingFormScreen, { params: {} });
  await fillField("Guests", "601");

  await pressButton("Save booking");

  expect(screen.getByText("This hall holds up to 600 guests.")).toBeOnTheScreen();
});

it("selects the only session of the chosen hall", async () => {
  await renderFilledForm({ halls: [buildHall(), buildHall({ id: "garden", sessions: ["day"] })] });

  await selectOption("Hall", "garden");

  expect(screen.getByRole("radio", { name: "Daytime" })).toBeChecked();
});

it("suggests guests × price as the total", async () => {
  await renderFilledForm({ packages: [buildPackage()], packagePrices: [buildPackagePrice()] });

  await selectOption("Package", PACKAGE_ID);

  expect(screen.getByLabelText("Total")).toHaveDisplayValue("380,000");
});

it("has no package field for a business without packages", async () => {
  await renderFilledForm({ packages: [buildPackage({ archived: true })] });

  expect(screen.queryByLabelText("Package")).not.toBeOnTheScreen();
});

it("shows staff no amount field", async () => {
  await renderFilledForm({ members: [buildMember({ role: "staff" })] });

  expect(screen.queryByLabelText("Total")).not.toBeOnTheScreen();
});

it("offers no saving without the permission", async () => {
  await renderFilledForm({ members: [buildMember({ role: "staff", canCreateBooking: false })] });

  expect(screen.queryByRole("button", { name: "Save booking" })).not.toBeOnTheScreen();
  expect(screen.getByText(/^Not allowed/)).toBeOnTheScreen();
});

it("shows a closure as soon as its date is chosen", async () => {
  await renderFilledForm({ hallClosures: [buildHallClosure()] });

  await pickDate("Date", "2027-06-15");

  expect(screen.getByText("The hall is closed for this session")).toBeOnTheScreen();
});

describe("on a taken slot", () => {
  const records = { bookings: [buildBooking()] };

  it("refuses to save, with the conflict message", async () => {
    const { getQueue } = await renderFilledForm(records);

    await pressButton("Save booking");

    expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
    expect(getQueue()).toEqual([]);
  });

  it("clears the conflict message when the date changes", async () => {
    await renderFilledForm(records);
    await pressButton("Save booking");

    await pickDate("Date", "2027-06-21");

    expect(screen.queryByText(CONFLICT_MESSAGE)).not.toBeOnTheScreen();
  });

  it("books a suggested free slot of the same day", async () => {
    const { getQueue } = await renderFilledForm(records);
    await pressControl("radio", "Daytime · Kristal");

    await pressButton("Save booking");

    expect(getQueue()).toMatchObject([{ payload: { ...SLOT, session: "day" } }]);
  });

  it("carries the input over to the waitlist form", async () => {
    const { getOpenedRoute } = await renderFilledForm(records);
    await fillField("Guests", "250");

    await pressButton("Add to waitlist");

    expect(getOpenedRoute()).toMatchObject({
      name: "WaitlistForm",
      params: { slot: SLOT, draft: { client: { clientId: CLIENT_ID }, guestCount: "250" } },
    });
  });
});
