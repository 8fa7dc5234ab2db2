import { openSettings, openURL } from "expo-linking";

import { links } from "./links";

jest.mock("expo-linking");

it("opens a URL", async () => {
  await links.openUrl("tel:+905420001122");

  expect(openURL).toHaveBeenCalledWith("tel:+905420001122");
});

it("rejects when no app handles the URL", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No Activity found"));

  await expect(links.openUrl("mailto:support@telli.example")).rejects.toThrow("No Activity found");
});

it("opens the app's system settings", async () => {
  await links.openAppSettings();

  expect(openSettings).toHaveBeenCalled();
});
