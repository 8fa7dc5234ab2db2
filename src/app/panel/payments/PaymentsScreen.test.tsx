import { screen } from "@testing-library/react-native";

import { buildMessageUrl } from "@/lib/phones";
import { pressButton, pressControl } from "@test/interactions";
import { buildPricedRecords, type PricedRecordOverrides } from "@test/moneyRecords";
import { BOOKING_ID, buildClient } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { PaymentsScreen } from "./PaymentsScreen";
import { OverdueBadge } from "./components/OverdueBadge";

const OVERDUE = { money: { nextDueDate: "2027-06-01" } };

function renderPayments(overrides?: PricedRecordOverrides) {
  return renderScreen(PaymentsScreen, { records: buildPricedRecords(overrides) });
}

it.each(["Received in June: ₺30,000", "Cash: ₺30,000", "Still to collect: ₺70,000"])(
  "shows %j",
  async (label) => {
    await renderPayments();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

it.each([
  ["Later months", "2028-02-05", "February 2028"],
  ["Earlier months", "2027-01-09", "January 2027"],
])("reaches the chart's %s", async (buttonName, date, monthName) => {
  await renderPayments({ booking: { date } });

  await pressButton(buttonName);

  const name = `${monthName}: paid ₺30,000, balance ₺70,000`;
  expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
});

it("shows how late an overdue balance is", async () => {
  await renderPayments(OVERDUE);

  await pressControl("radio", "Overdue 1");

  expect(screen.getByText("7 days late")).toBeOnTheScreen();
});

it("says when nothing is overdue", async () => {
  await renderPayments();

  await pressControl("radio", "Overdue 0");

  expect(screen.getByRole("heading", { name: "Nothing is overdue" })).toBeOnTheScreen();
});

it("lists a booking without a price", async () => {
  await renderPayments({ money: { totalAmount: null }, payments: [] });

  await pressControl("radio", "No price yet 1");

  expect(screen.getByText("İlknur Işık")).toBeOnTheScreen();
});

it("opens a reminder to the client in the messaging app", async () => {
  const { services } = await renderPayments(OVERDUE);

  await pressButton("Remind İlknur Işık");

  const expectedMessage = [
    "Dear İlknur Işık,",
    "A kind reminder that ₺70,000 remains to be paid for your booking on 20 June 2027. " +
      "The payment was due on 1 June 2027.",
    "If you have already paid, please ignore this message. Thank you!",
    "Lale Davet",
  ].join("\n\n");
  expect(services.links.openUrl).toHaveBeenCalledWith(
    buildMessageUrl("+905420001122", expectedMessage),
  );
});

it("offers no reminder for a client without a phone", async () => {
  const records = { ...buildPricedRecords(), clients: [buildClient({ phone: null })] };

  await renderScreen(PaymentsScreen, { records });

  expect(screen.getByText("İlknur Işık")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Remind/ })).toBeNull();
});

it("leads to a cancelled booking that holds money", async () => {
  const { getOpenedRoute } = await renderPayments({ booking: { status: "cancelled" } });

  await pressButton(/1 cancelled booking still holds money/);

  expect(getOpenedRoute()).toMatchObject({
    name: "BookingDetail",
    params: { bookingId: BOOKING_ID },
  });
});

it("says that the export needs a connection", async () => {
  await renderScreen(PaymentsScreen, { isOnline: false });

  await pressButton("Export to Excel");

  expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
});

it("counts overdue bookings in the menu's badge", async () => {
  await renderScreen(OverdueBadge, { records: buildPricedRecords(OVERDUE) });

  expect(screen.getByText("1 overdue")).toBeOnTheScreen();
});

it("names the year of an unpriced booking in another year", async () => {
  await renderPayments({
    booking: { date: "2028-07-15" },
    money: { totalAmount: null },
    payments: [],
  });

  await pressControl("radio", "No price yet 1");

  expect(screen.getByRole("button", { name: /İlknur Işık/ })).toHaveTextContent(/2028/);
});
