import { act, screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { DeleteAccountScreen } from "./DeleteAccountScreen";

const WRONG_PASSWORD = buildErrorResponse(422, "validation_failed", {
  fieldErrors: { password: { code: "invalid" } },
});
const FAILED_PULL = { "GET /sync": buildErrorResponse(503, "service_unavailable") };

async function confirmDeletion() {
  await fillField("Current password", "correct horse");
  await pressButton("Delete account and business");
  await pressButton("Delete for good");
}

it.each([
  ["owner", /^Lale Davet is deleted with all its halls/],
  ["staff", /^You leave Lale Davet/],
] as const)("tells the %s what is deleted", async (role, expectedText) => {
  await renderScreen(DeleteAccountScreen, { records: { members: [buildMember({ role })] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("offers the owner the export first", async () => {
  const { services } = await renderScreen(DeleteAccountScreen, {
    responses: { ...FAILED_PULL, "GET /exports/workbook": new Response("workbook") },
  });

  await pressButton("Export my records first");

  expect(services.sharing.shareWorkbook).toHaveBeenCalledTimes(1);
});

it("offers staff no export", async () => {
  await renderScreen(DeleteAccountScreen, {
    records: { members: [buildMember({ role: "staff" })] },
  });

  expect(screen.queryByRole("button", { name: "Export my records first" })).toBeNull();
});

it("erases the device's data after the deletion", async () => {
  const { services } = await renderScreen(DeleteAccountScreen, { responses: { "DELETE /me": {} } });

  await confirmDeletion();

  expect(await services.storage.getAllKeys()).toEqual([]);
});

it("deletes nothing when the user cancels", async () => {
  const { services } = await renderScreen(DeleteAccountScreen);
  await fillField("Current password", "correct horse");
  await pressButton("Delete account and business");

  await pressButton("Cancel");

  expect(listRequestBodies(services.server, "DELETE /me")).toEqual([]);
});

it("shows a wrong password at its field", async () => {
  await renderScreen(DeleteAccountScreen, { responses: { "DELETE /me": WRONG_PASSWORD } });

  await confirmDeletion();

  expect(screen.getByRole("alert")).toHaveTextContent("That isn’t your current password.");
});

it("does not report its own pending deletion as a revocation", async () => {
  const { services, syncEngine, onSignOut } = await renderScreen(DeleteAccountScreen, {
    responses: FAILED_PULL,
  });
  await confirmDeletion();
  services.server.responses["GET /sync"] = buildErrorResponse(401, "unauthenticated");

  await act(() => syncEngine.syncLoop.requestSync());

  expect(onSignOut).not.toHaveBeenCalled();
});

it("resumes syncing after a refused deletion", async () => {
  const { services } = await renderScreen(DeleteAccountScreen, {
    responses: { ...FAILED_PULL, "DELETE /me": WRONG_PASSWORD },
  });

  await confirmDeletion();

  expect(services.server.requests.at(-1)?.route).toBe("GET /sync");
});
