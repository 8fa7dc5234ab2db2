import { screen, waitFor } from "@testing-library/react-native";

import { PREFERENCES_KEY } from "@/lib/preferences";
import type { NotificationPermission } from "@/services/types";
import { createFakeServices } from "@test/createFakeServices";
import { pressButton, pressControl } from "@test/interactions";
import { buildBusiness, buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { SettingsScreen } from "./SettingsScreen";

async function renderWithPermission(permission: NotificationPermission) {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  await renderScreen(SettingsScreen, { services });
  await screen.findByText(/only on the Calendar/);
  return services;
}

it("shows the trial's days left", async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText("12 days left")).toBeOnTheScreen();
});

it.each([
  [/Upcoming events/, "On the day", { eventLeadDays: 0 }],
  [/Payment days/, "3 days before", { paymentLeadDays: 3 }],
  [/Expiring options/, "24 hours before", { optionLeadHours: 24 }],
])("queues the lead time of %s", async (rowName, choice, payload) => {
  const { getQueue } = await renderScreen(SettingsScreen);
  await pressButton(rowName);

  await pressControl("radio", choice);

  expect(getQueue().map((change) => change.payload)).toEqual([payload]);
});

it("queues nothing for the current lead time", async () => {
  const { getQueue } = await renderScreen(SettingsScreen);
  await pressButton(/Upcoming events/);

  await pressControl("radio", "2 days before");

  expect(getQueue()).toEqual([]);
});

it("offers neither lead times nor import after the trial", async () => {
  const records = { businesses: [buildBusiness({ status: "expired" })] };

  await renderScreen(SettingsScreen, { records });

  expect(screen.queryAllByRole("button", { name: /before|Import/ })).toEqual([]);
});

it("still exports after the trial", async () => {
  const { services } = await renderScreen(SettingsScreen, {
    records: { businesses: [buildBusiness({ status: "expired" })] },
    responses: {
      "GET /sync": { cursor: "cursor", hasMore: false, isReset: false, changes: {} },
      "GET /exports/workbook": new Response("workbook"),
    },
  });

  await pressButton("Export to Excel");

  await waitFor(() => expect(services.sharing.shareWorkbook).toHaveBeenCalledTimes(1));
});

it("hides the owner's rows from staff", async () => {
  await renderScreen(SettingsScreen, { records: { members: [buildMember({ role: "staff" })] } });

  expect(screen.queryAllByText(/payment|Business details|Contract|Import|Export/i)).toEqual([]);
});

it("links to the system settings when notifications are denied", async () => {
  const services = await renderWithPermission("denied");

  await pressButton(/Notifications are blocked/);

  expect(services.links.openAppSettings).toHaveBeenCalledTimes(1);
});

it("turns notifications on while the system can still prompt", async () => {
  await renderWithPermission("undetermined");

  await pressButton(/Turn on notifications/);

  expect(await screen.findByText("On")).toBeOnTheScreen();
});

it.each([
  ["Business details", "BusinessProfile"],
  ["Halls", "Halls"],
  ["Closed dates", "Closures"],
  ["Contract terms", "ContractTerms"],
  ["Import from a spreadsheet", "Import"],
  ["Pending changes", "PendingChanges"],
  ["Account", "Account"],
])("opens %s", async (label, name) => {
  const { getOpenedRoute } = await renderScreen(SettingsScreen);

  await pressButton(label);

  expect(getOpenedRoute()).toMatchObject({ name });
});

it("stores the chosen theme", async () => {
  const { services } = await renderScreen(SettingsScreen);

  await pressControl("radio", "Dark");

  expect(await services.storage.getItem(PREFERENCES_KEY)).toContain('"theme":"dark"');
});

it("switches the language", async () => {
  await renderScreen(SettingsScreen);

  await pressControl("radio", "Türkçe");

  expect(screen.getByRole("heading", { name: "Ayarlar" })).toBeOnTheScreen();
});
