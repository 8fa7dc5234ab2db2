import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/interactions";
import { buildBooking, buildClient, CLIENT_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ClientsScreen } from "./ClientsScreen";

it("filters the list by the search text", async () => {
  const clients = [buildClient(), buildClient({ id: "other", name: "Murat Kaya" })];
  await renderScreen(ClientsScreen, { records: { clients } });

  await fillField("Search by name or phone", "isik");

  expect(screen.getByRole("button", { name: /İlknur Işık/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Murat Kaya/ })).toBeNull();
});

it.each([
  ["2027-06-20", "Next: 20 Jun 2027 · Wedding"],
  ["2027-05-01", "Last: 1 May 2027 · Wedding"],
])("shows a booking on %s as %s", async (date, expectedText) => {
  await renderScreen(ClientsScreen, { records: { bookings: [buildBooking({ date })] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("opens a client", async () => {
  const { getOpenedRoute } = await renderScreen(ClientsScreen);

  await pressButton(/İlknur Işık/);

  expect(getOpenedRoute()).toMatchObject({ name: "ClientDetail", params: { clientId: CLIENT_ID } });
});

it("says when a search finds nobody", async () => {
  await renderScreen(ClientsScreen);

  await fillField("Search by name or phone", "zeynep");

  expect(screen.getByRole("heading", { name: "No client found" })).toBeOnTheScreen();
});

it("says when there are no clients", async () => {
  await renderScreen(ClientsScreen, { records: { clients: [] } });

  expect(screen.getByRole("heading", { name: "No clients yet" })).toBeOnTheScreen();
});
