import { HOUR_MS } from "@/constants/time";

import { getButton, getRadio, openApp, openFromMenu, t } from "../support/app";
import { createBusiness, createMemberApiClient, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { getInstant } from "../support/notifications";

const READ_ONLY_BANNER = /Trial ended: Telli is read-only/;

test("check 11: when the trial ends, editing is blocked and the read-only banner appears", async ({
  page,
}) => {
  const business = await createBusiness("empty");
  await openApp(page, business.owner);
  await expect(getButton(page, t("calendar.newBooking"))).toBeVisible();

  await setTrial(business, { trialEndsAt: getInstant(-HOUR_MS) });

  await expect(getButton(page, READ_ONLY_BANNER)).toBeVisible();
  await expect(getButton(page, t("calendar.newBooking"))).toBeHidden();
});

test("activation unlocks an open phone", async ({ page }) => {
  const business = await createBusiness("empty");
  await setTrial(business, { trialEndsAt: getInstant(-HOUR_MS) });
  await openApp(page, business.owner);
  await expect(getButton(page, READ_ONLY_BANNER)).toBeVisible();

  await setTrial(business, { status: "active" });

  await expect(getButton(page, t("calendar.newBooking"))).toBeVisible();
  await expect(getButton(page, READ_ONLY_BANNER)).toBeHidden();
});

test("a change queued when the trial ends arrives after activation", async ({ page, context }) => {
  const business = await createBusiness("empty");
  const apiClient = createMemberApiClient(business.owner);
  await openApp(page, business.owner);
  await openFromMenu(page, "Settings");
  await context.setOffline(true);
  await getButton(page, /Upcoming events/).click();
  await getRadio(page, "7 days before").click();
  await setTrial(business, { trialEndsAt: getInstant(-HOUR_MS) });
  await Promise.all([
    page.waitForResponse((response) => response.status() === 403),
    context.setOffline(false),
  ]);

  await setTrial(business, { status: "active" });

  await expect
    .poll(async () => (await apiClient.GET("/me/reminder-settings")).data)
    .toMatchObject({ eventLeadDays: 7 });
});
