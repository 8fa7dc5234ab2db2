import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/interactions";
import { buildClient, CLIENT_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ClientFormScreen } from "./ClientFormScreen";

const params = { clientId: CLIENT_ID };
const importedClient = { params, records: { clients: [buildClient({ phone: null })] } };

it("queues a new client with a normalized phone", async () => {
  const { getQueue } = await renderScreen(ClientFormScreen, { params: {} });
  await fillField("Client name", " Murat Kaya ");
  await fillField("Phone", "0(532)000-22-33");

  await pressButton("Save client");

  expect(getQueue()).toMatchObject([
    { op: "create", payload: { name: "Murat Kaya", phone: "+905320002233" } },
  ]);
});

it("suggests the client who already has the number", async () => {
  await renderScreen(ClientFormScreen, { params: {} });

  await fillField("Phone", "542 000 11 22");

  expect(screen.getByRole("button", { name: /İlknur Işık/ })).toBeOnTheScreen();
});

it("queues nothing for another spelling of the same phone", async () => {
  const { getQueue } = await renderScreen(ClientFormScreen, { params });
  await fillField("Phone", "+90 542 0001122");

  await pressButton("Save client");

  expect(getQueue()).toEqual([]);
});

it("refuses to remove a phone", async () => {
  await renderScreen(ClientFormScreen, { params });
  await fillField("Phone", "");

  await pressButton("Save client");

  expect(screen.getByRole("alert")).toHaveTextContent("Please fill this in.");
});

it("lets an imported client stay without a phone", async () => {
  const { getQueue } = await renderScreen(ClientFormScreen, importedClient);
  await fillField("Notes", "Gelinin annesi");

  await pressButton("Save client");

  expect(getQueue().map((change) => change.payload)).toEqual([{ notes: "Gelinin annesi" }]);
});

it("refuses an invalid phone for an imported client", async () => {
  await renderScreen(ClientFormScreen, importedClient);
  await fillField("Phone", "542");

  await pressButton("Save client");

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter a valid phone number/);
});

it("does not offer to save an erased client again", async () => {
  await renderScreen(ClientFormScreen, { params, records: { clients: [] } });

  expect(screen.queryByRole("button", { name: "Save client" })).toBeNull();
});
