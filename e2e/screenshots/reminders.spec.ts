import type { Page } from "@playwright/test";

import { DAY_MS, HOUR_MS } from "@/constants/time";

import { getButton, openApp, openFromMenu, t } from "../support/app";
import { createBusiness, runJobs, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { getBell, getInstant, saveFirstBooking, setPreviewOptions } from "../support/notifications";

async function scrollToButton(page: Page, name: string) {
  await getButton(page, name).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

for (const role of ["owner", "staff"] as const) {
  test(`settings of the ${role}`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness("demo"))[role]);
    await openFromMenu(page, "Settings");
    await expect(page.getByText(t("settings.permission.title"))).toBeVisible();
    await saveScreenshot(`settings-${role}`);

    await scrollToButton(page, t("account.signOut.action"));
    await saveScreenshot(`settings-${role}-end`);
  });
}

test("settings with denied notifications and long names", async ({ page, saveScreenshot }) => {
  await setPreviewOptions(page, { permission: "denied" });
  await openApp(page, (await createBusiness("long-names")).owner);
  await openFromMenu(page, "Settings");
  await expect(page.getByText(t("notifications.permission.deniedTitle"))).toBeVisible();
  await saveScreenshot("settings-denied");

  await page.getByRole("button", { name: t("settings.leadTime.eventLeadDays") }).click();
  await expect(page.getByRole("dialog").getByRole("radio").last()).toBeInViewport({ ratio: 1 });
  await saveScreenshot("settings-lead-time");
});

test("trial banners", async ({ page, saveScreenshot }) => {
  const business = await createBusiness("demo");
  await setTrial(business, { trialEndsAt: getInstant(2 * DAY_MS) });
  await openApp(page, business.owner);
  await saveScreenshot("trial-warning");

  await setTrial(business, { trialEndsAt: getInstant(-HOUR_MS) });
  await expect(page.getByText(t("trial.readOnlyTitle"))).toBeVisible();
  await saveScreenshot("trial-ended");

  await openFromMenu(page, "Settings");
  await expect(page.getByText(t("settings.permission.title"))).toBeVisible();
  await saveScreenshot("settings-read-only");
});

for (const dataset of ["demo", "long-names", "empty"] as const) {
  test(`notifications of the ${dataset} business`, async ({ page, saveScreenshot }) => {
    const { owner } = await createBusiness(dataset);
    await runJobs();
    await openApp(page, owner);

    await getBell(page).click();

    await expect(
      page.getByRole("heading", { name: t("notifications.title"), exact: true }),
    ).toBeVisible();
    await saveScreenshot(`notifications-${dataset}`);
  });
}

for (const permission of ["granted", "denied"] as const) {
  test(`calendar reminders with notifications ${permission}`, async ({ page, saveScreenshot }) => {
    await setPreviewOptions(page, { permission });
    await openApp(page, (await createBusiness("demo")).owner);

    await page
      .locator(`[aria-expanded=${permission === "denied"}]`)
      .evaluate((element) => element.scrollIntoView({ block: "center" }));

    await saveScreenshot(`calendar-reminders-${permission}`);
  });
}

test("permission question", async ({ page, saveScreenshot }) => {
  await setPreviewOptions(page, { permission: "undetermined" });
  await openApp(page, (await createBusiness("empty")).owner);

  await saveFirstBooking(page);

  await expect(getButton(page, t("notifications.permission.notNow"))).toBeInViewport({ ratio: 1 });
  await saveScreenshot("notifications-permission");
});
