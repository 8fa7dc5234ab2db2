import { getButton, openApp, openFromMenu, t } from "../support/app";
import { openBooking } from "../support/bookings";
import { startWaitlistEntry } from "../support/clients";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";

test("waitlist, its menu and its day", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openFromMenu(page, "Waitlist");
  await page.getByRole("heading", { name: t("waitlist.freed") }).click();
  await saveScreenshot("waitlist-list");

  await getButton(page, t("waitlist.entryActions", { name: "Pınar Ateş" })).click();
  await expect(getButton(page, t("waitlist.removal.action"))).toBeInViewport();
  await saveScreenshot("waitlist-menu");

  await getButton(page, t("common.close")).last().click();
  await getButton(page, new RegExp(t("common.slotStatus.booked"))).click();
  await expect(getButton(page, t("waitlist.add")).first()).toBeVisible();
  await saveScreenshot("waitlist-day");
});

for (const dataset of ["empty", "long-names"] as const) {
  test(`waitlist of the ${dataset} dataset`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness(dataset)).staff);
    await openFromMenu(page, "Waitlist");
    await page.getByRole("heading", { name: t("waitlist.title") }).click();
    await saveScreenshot(`waitlist-${dataset}`);
  });
}

test("waitlist form", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openBooking(page, "Selin Çelik");
  await startWaitlistEntry(page, "Mu", "");
  await saveScreenshot("waitlist-form-suggestions");

  await getButton(page, /Murat Kaya/).click();
  await saveScreenshot("waitlist-form");
});
