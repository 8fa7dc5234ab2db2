import { act, screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { INVITE, STAFF_MEMBER } from "@test/accountRecords";
import { pressButton } from "@test/interactions";
import { buildBusiness, buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { TeamScreen } from "./TeamScreen";

const records = { members: [buildMember(), STAFF_MEMBER] };
const responses = { "GET /invites": { items: [INVITE] }, "DELETE /invites/invite-id": {} };

async function renderWithInvite() {
  const { services } = await renderScreen(TeamScreen, { responses });
  await screen.findByText("ACDE-2345");
  return services;
}

it("opens a staff member", async () => {
  const { getOpenedRoute } = await renderScreen(TeamScreen, { records });

  await pressButton(/Emre Demir/);

  expect(getOpenedRoute()).toMatchObject({
    name: "MemberDetail",
    params: { memberId: "staff-id" },
  });
});

it("shows when an invite expires", async () => {
  await renderWithInvite();

  expect(screen.getByText("Valid until 15 Jun, 12:00")).toBeOnTheScreen();
});

it("hides an invite that has expired", async () => {
  const items = [{ ...INVITE, expiresAt: "2027-06-08T08:59:00Z" }];

  await renderScreen(TeamScreen, { responses: { "GET /invites": { items } } });

  expect(await screen.findByText("No invite is waiting to be used.")).toBeOnTheScreen();
});

it("copies an invite's code", async () => {
  const { sharing } = await renderWithInvite();

  await pressButton("Copy: ACDE-2345");

  expect(sharing.copyText).toHaveBeenCalledWith("ACDE-2345");
});

it("removes a revoked invite from the list", async () => {
  const { server } = await renderWithInvite();
  server.responses["GET /invites"] = { items: [] };
  await pressButton("Revoke: ACDE-2345");

  await pressButton("Revoke invite");

  expect(await screen.findByText("No invite is waiting to be used.")).toBeOnTheScreen();
});

it("offers a retry when the invites fail to load", async () => {
  await renderScreen(TeamScreen, {
    responses: { "GET /invites": buildErrorResponse(500, "internal_error") },
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("says that inviting needs a connection", async () => {
  await renderScreen(TeamScreen, { isOnline: false });

  expect(screen.getByText(/team need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Invite staff" })).toBeDisabled();
});

it("loads the invites when the connection returns", async () => {
  const { services } = await renderScreen(TeamScreen, { responses, isOnline: false });

  act(() => services.network.setOnline(true));

  expect(await screen.findByText("ACDE-2345")).toBeOnTheScreen();
});

it("offers no invite after the trial", async () => {
  await renderScreen(TeamScreen, {
    records: { businesses: [buildBusiness({ status: "expired" })] },
  });

  expect(screen.queryByRole("button", { name: "Invite staff" })).toBeNull();
});
