import { fireEvent, screen } from "@testing-library/react-native";

import { INVITE } from "@test/accountRecords";
import { pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { renderScreen } from "@test/renderScreen";

import { InviteStaffSheet } from "./InviteStaffSheet";

const responses = { "POST /invites": INVITE };

it("sends the chosen permissions", async () => {
  const { services } = await renderScreen(InviteStaffSheet, { responses });
  fireEvent(screen.getByRole("switch", { name: "Manage packages" }), "valueChange", true);

  await pressButton("Create invite code");

  expect(listRequestBodies(services.server, "POST /invites")).toEqual([
    {
      canCreateBooking: true,
      canEditBooking: true,
      canCancelBooking: false,
      canManagePackages: true,
    },
  ]);
});

it("spells out the new code for a screen reader", async () => {
  await renderScreen(InviteStaffSheet, { responses });

  await pressButton("Create invite code");

  expect(screen.getByLabelText("A C D E 2 3 4 5")).toHaveTextContent("ACDE-2345");
});

it("shares the business, the expiry and the code", async () => {
  const { services } = await renderScreen(InviteStaffSheet, { responses });
  await pressButton("Create invite code");

  await pressButton("Share");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Lale Davet.*15 June, 12:00.*ACDE-2345$/s),
  );
});

it("says that it needs a connection", async () => {
  await renderScreen(InviteStaffSheet, { isOnline: false });

  await pressButton("Create invite code");

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
