import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/interactions";
import {
  buildHall,
  buildPendingChange,
  buildWaitlistEntry,
  CLIENT_ID,
  HALL_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { WaitlistFormScreen } from "./WaitlistFormScreen";

const slot = { hallId: HALL_ID, date: "2027-06-20", session: "evening" } as const;
const params = { slot };

async function chooseExistingClient() {
  await fillField("Client name", "ilk");
  await pressButton(/İlknur Işık/);
}

it("queues a new client before their entry", async () => {
  const { getQueue } = await renderScreen(WaitlistFormScreen, { params });
  await fillField("Client name", "Murat Kaya");
  await fillField("Phone", "532 000 22 33");

  await pressButton("Add to waitlist");

  expect(getQueue()).toMatchObject([
    { entity: "clients", payload: { name: "Murat Kaya", phone: "+905320002233" } },
    {
      entity: "waitlistEntries",
      payload: { ...slot, clientId: getQueue()[0]?.recordId, guestCount: null },
    },
  ]);
});

it("queues only the entry for a suggested client", async () => {
  const { getQueue } = await renderScreen(WaitlistFormScreen, { params });
  await chooseExistingClient();

  await pressButton("Add to waitlist");

  expect(getQueue()).toMatchObject([{ payload: { clientId: CLIENT_ID } }]);
});

it("does not duplicate a client whose name and phone are typed again", async () => {
  const { getQueue } = await renderScreen(WaitlistFormScreen, { params });
  await fillField("Client name", "ilknur isik");
  await fillField("Phone", "542 000 11 22");

  await pressButton("Add to waitlist");

  expect(getQueue()).toMatchObject([{ payload: { clientId: CLIENT_ID } }]);
});

it("shows empty client fields after Change", async () => {
  await renderScreen(WaitlistFormScreen, { params });
  await chooseExistingClient();

  await pressButton("Change client");

  expect(screen.getByLabelText("Client name")).toHaveDisplayValue("");
});

it("shows an invalid phone at its field", async () => {
  await renderScreen(WaitlistFormScreen, { params });
  await fillField("Client name", "Murat Kaya");
  await fillField("Phone", "532");

  await pressButton("Add to waitlist");

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter a valid phone number/);
});

it("refuses more guests than the hall holds", async () => {
  await renderScreen(WaitlistFormScreen, { params });
  await chooseExistingClient();
  await fillField("Guests", "601");

  await pressButton("Add to waitlist");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter 600 or less.");
});

it("refuses a client who is already waiting", async () => {
  const records = { waitlistEntries: [buildWaitlistEntry()] };
  const { getQueue } = await renderScreen(WaitlistFormScreen, { params, records });
  await chooseExistingClient();

  await pressButton("Add to waitlist");

  expect(screen.getByText(/already waiting/)).toBeOnTheScreen();
  expect(getQueue()).toEqual([]);
});

it("starts from the booking form's draft", async () => {
  const client = { kind: "existing", clientId: CLIENT_ID };
  const draft = { client, eventType: "henna", guestCount: "180", notes: "" };
  const { getQueue } = await renderScreen(WaitlistFormScreen, { params: { slot, draft } });

  await pressButton("Add to waitlist");

  expect(getQueue()).toMatchObject([
    { payload: { clientId: CLIENT_ID, eventType: "henna", guestCount: 180 } },
  ]);
});

describe("correcting a rejected entry", () => {
  const change = buildPendingChange(
    {
      entity: "waitlistEntries",
      op: "create",
      recordId: "1",
      payload: { ...slot, clientId: CLIENT_ID },
    },
    { status: "rejected" },
  );
  const options = { params: { slot, rejectedChangeId: change.id }, queue: [change] };

  it("asks for another client if its own has been erased", async () => {
    await renderScreen(WaitlistFormScreen, { ...options, records: { clients: [] } });

    expect(screen.getByLabelText("Client name")).toHaveDisplayValue("");
  });

  it("refuses a hall that has been archived", async () => {
    const records = { halls: [buildHall({ archived: true })] };
    const { getQueue } = await renderScreen(WaitlistFormScreen, { ...options, records });

    await pressButton("Add to waitlist");

    expect(screen.getByText("The hall no longer offers this session.")).toBeOnTheScreen();
    expect(getQueue()).toEqual([change]);
  });
});
