import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { STAFF_MEMBER } from "@test/accountRecords";
import { flushUpdates, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildBusiness, buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { MemberDetailScreen } from "./MemberDetailScreen";

const UPDATE_ROUTE = "PATCH /members/staff-id";
const REMOVAL_ROUTE = "DELETE /members/staff-id";
const members = [buildMember(), STAFF_MEMBER];
const options = { params: { memberId: STAFF_MEMBER.id }, records: { members } };

const getSwitch = () => screen.getByRole("switch", { name: "Cancel bookings" });

async function setPermission(isGranted: boolean) {
  fireEvent(getSwitch(), "valueChange", isGranted);
  await flushUpdates();
}

it("shows a changed permission before the server answers", async () => {
  await renderScreen(MemberDetailScreen, options);

  await setPermission(false);

  expect(getSwitch()).not.toBeChecked();
});

it("sends one change at a time", async () => {
  const { services } = await renderScreen(MemberDetailScreen, options);
  await setPermission(false);

  await setPermission(true);

  expect(listRequestBodies(services.server, UPDATE_ROUTE)).toEqual([{ canCancelBooking: false }]);
});

it("restores the switch when the change fails", async () => {
  const responses = { [UPDATE_ROUTE]: buildErrorResponse(500, "internal_error") };
  await renderScreen(MemberDetailScreen, { ...options, responses });

  await setPermission(false);

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
});

it.each([
  { name: "a removal", response: {}, expected: true },
  { name: "a repeated removal", response: buildErrorResponse(404, "not_found"), expected: true },
  { name: "a failure", response: buildErrorResponse(500, "internal_error"), expected: false },
])("has isClosed=$expected after $name", async ({ response, expected }) => {
  const responses = { [REMOVAL_ROUTE]: response };
  const { isClosed } = await renderScreen(MemberDetailScreen, { ...options, responses });
  await pressButton("Remove from team");

  await pressButton("Remove");

  expect(isClosed()).toBe(expected);
});

it("allows a removal after the trial", async () => {
  const records = { members, businesses: [buildBusiness({ status: "expired" })] };

  await renderScreen(MemberDetailScreen, { ...options, records });

  expect(screen.getByRole("button", { name: "Remove from team" })).toBeEnabled();
});

it("says that changes need a connection", async () => {
  await renderScreen(MemberDetailScreen, { ...options, isOnline: false });

  expect(screen.getByText(/team need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Remove from team" })).toBeDisabled();
});

it("says that a member who has left no longer exists", async () => {
  await renderScreen(MemberDetailScreen, { params: options.params });

  expect(screen.getByText("This record no longer exists.")).toBeOnTheScreen();
});
