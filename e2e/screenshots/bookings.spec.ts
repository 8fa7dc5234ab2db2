import { getButton, getRadio, openApp, openFromMenu, t } from "../support/app";
import {
  createBooking,
  openBooking,
  openFirstBooking,
  runBookingMenuAction,
} from "../support/bookings";
import { createBusiness, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";

const VARIANTS = [
  { name: "owner", dataset: "demo", role: "owner" },
  { name: "staff", dataset: "demo", role: "staff" },
  { name: "long-names", dataset: "long-names", role: "owner" },
] as const;

for (const { name, dataset, role } of VARIANTS) {
  test(`bookings list, detail and cancellation: ${name}`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness(dataset))[role]);
    await openFromMenu(page, "Bookings");
    await page.getByRole("searchbox").click();
    await saveScreenshot(`bookings-${name}`);

    await openFirstBooking(page, "booked");
    await saveScreenshot(`booking-detail-${name}`);

    await runBookingMenuAction(page, t("bookings.actions.cancel"));
    await getRadio(page, t("bookings.cancel.reasons.postponed")).click();
    if (role === "owner") await getRadio(page, t("payments.refund.choice.all")).click();
    await saveScreenshot(`booking-cancel-${name}`);

    await getButton(page, t("bookings.actions.cancel")).click();
    await expect(getButton(page, t("bookings.actions.reinstate"))).toBeVisible();
    await saveScreenshot(`booking-cancelled-${name}`);
  });
}

test("an option and its actions", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openFromMenu(page, "Bookings");
  await openFirstBooking(page, "option");
  await saveScreenshot("booking-option");

  await getButton(page, t("bookings.actions.extend")).click();
  await saveScreenshot("booking-extend");

  await page.context().setOffline(true);
  await page.getByRole("button", { name: t("bookings.extend.byDays", { count: 3 }) }).click();
  await expect(page.getByText(t("bookings.extend.saved")).last()).toBeVisible();
  await saveScreenshot("booking-option-offline");

  await getButton(page, t("common.moreActions")).click();
  await saveScreenshot("booking-menu");

  await getButton(page, t("common.close")).click();
  await getButton(page, t("bookings.actions.confirm")).click();
  await getButton(page, t("bookings.confirm.submit")).click();
  await expect(getButton(page, t("payments.price.save"))).toBeVisible();
  await saveScreenshot("booking-confirmed");
});

test("empty bookings list and a search without results", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);
  await openFromMenu(page, "Bookings");
  await page.getByText(t("bookings.list.emptyTitle")).last().click();
  await saveScreenshot("bookings-empty");

  await createBooking(owner);
  await page.getByRole("searchbox").fill("Kemal");
  await expect(page.getByText(t("bookings.list.noResultsTitle"))).toBeVisible();
  await saveScreenshot("bookings-no-results");
});

test("booking detail after the trial", async ({ page, saveScreenshot }) => {
  const business = await createBusiness("empty");
  await createBooking(business.owner, { clientName: "Selin Çelik" });
  await setTrial(business, { trialEndsAt: "2020-01-01T00:00:00Z" });
  await openApp(page, business.owner);
  await openBooking(page, "Selin Çelik");
  await saveScreenshot("booking-detail-read-only");
});
