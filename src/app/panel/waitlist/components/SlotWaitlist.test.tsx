import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import { buildBooking, buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { SlotWaitlist } from "./SlotWaitlist";

function renderWaitlist(booking = buildBooking(), member = buildMember()) {
  return renderScreen(() => <SlotWaitlist slot={booking} />, {
    records: { bookings: [booking], members: [member] },
  });
}

it("opens the form for a taken slot", async () => {
  const { getOpenedRoute } = await renderWaitlist();

  await pressButton("Add to waitlist");

  expect(getOpenedRoute()).toMatchObject({
    name: "WaitlistForm",
    params: { slot: { date: "2027-06-20", session: "evening" } },
  });
});

it.each([
  ["free", buildBooking({ status: "cancelled" })],
  ["past", buildBooking({ date: "2027-06-07" })],
])("renders nothing for a %s slot without entries", async (_case, booking) => {
  await renderWaitlist(booking);

  expect(screen.queryByRole("heading", { name: "Waitlist" })).toBeNull();
});

it("offers no form to staff who may neither create nor edit bookings", async () => {
  const staff = buildMember({ role: "staff", canCreateBooking: false, canEditBooking: false });

  await renderWaitlist(buildBooking(), staff);

  expect(screen.queryByRole("button", { name: "Add to waitlist" })).toBeNull();
});
