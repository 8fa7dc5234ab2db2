import { screen } from "@testing-library/react-native";

import type { Business } from "@/lib/api/types";
import { pressButton } from "@test/interactions";
import { buildBusiness, BUSINESS_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { TrialBanner } from "./TrialBanner";

function renderBanner(fields: Partial<Business>) {
  return renderScreen(TrialBanner, { records: { businesses: [buildBusiness(fields)] } });
}

it.each([
  ["2027-06-11T09:00:00Z", "Your trial ends in 3 days"],
  ["2027-06-08T10:00:00Z", "Your trial ends within a day"],
  ["2027-06-08T08:00:00Z", "Trial ended: Telli is read-only"],
])("for trialEndsAt=%s says: %s", async (trialEndsAt, expectedTitle) => {
  await renderBanner({ trialEndsAt });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it.each<Partial<Business>>([
  { trialEndsAt: "2027-06-11T09:01:00Z" },
  { trialEndsAt: "2027-06-08T08:00:00Z", status: "active" },
])("is absent for %j", async (fields) => {
  await renderBanner(fields);

  expect(screen.queryByRole("button")).toBeNull();
});

it("drafts a support mail with the business's name and id", async () => {
  const { services } = await renderBanner({ name: "Lale & Gül", status: "expired" });

  await pressButton(/Contact support/);

  const body = encodeURIComponent(`Business: Lale & Gül\r\nBusiness ID: ${BUSINESS_ID}\r\n\r\n`);
  expect(services.links.openUrl).toHaveBeenCalledWith(
    `mailto:support@telli.example?subject=Telli%3A%20Lale%20%26%20G%C3%BCl&body=${body}`,
  );
});

it("copies the support address on a phone without a mail app", async () => {
  const { services } = await renderBanner({ status: "expired" });
  services.links.openUrl.mockRejectedValue(new Error("no app handles mailto"));

  await pressButton(/Contact support/);

  expect(services.sharing.copyText).toHaveBeenCalledWith("support@telli.example");
});
