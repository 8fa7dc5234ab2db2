import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import { buildBooking, buildMember, buildWaitlistEntry } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { WaitlistScreen } from "./WaitlistScreen";

const entry = buildWaitlistEntry({ notes: "Pazar da olabilir." });
const records = { waitlistEntries: [entry] };

it("opens a pre-filled booking form for a free slot", async () => {
  const { getOpenedRoute } = await renderScreen(WaitlistScreen, { records });

  await pressButton("Book İlknur Işık");

  const { hallId, date, session, clientId, eventType, guestCount, notes } = entry;
  expect(getOpenedRoute()).toMatchObject({
    name: "BookingForm",
    params: { defaults: { hallId, date, session, clientId, eventType, guestCount, notes } },
  });
});

it.each([
  ["the slot is taken", { bookings: [buildBooking({ clientId: "other" })] }],
  [
    "the member may not book",
    { members: [buildMember({ role: "staff", canCreateBooking: false })] },
  ],
])("offers no booking when %s", async (_case, otherRecords) => {
  await renderScreen(WaitlistScreen, { records: { ...records, ...otherRecords } });

  expect(screen.queryByRole("button", { name: "Book İlknur Işık" })).toBeNull();
});

it("queues a confirmed removal", async () => {
  const { getQueue } = await renderScreen(WaitlistScreen, { records });
  await pressButton("Actions for İlknur Işık");
  await pressButton("Remove from waitlist");

  await pressButton("Remove");

  expect(getQueue()).toMatchObject([{ op: "delete", recordId: entry.id }]);
});

it("says when nobody is waiting", async () => {
  await renderScreen(WaitlistScreen);

  expect(screen.getByRole("heading", { name: "Nobody is waiting" })).toBeOnTheScreen();
});
