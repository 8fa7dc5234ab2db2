import { getButton, getHeading, openApp, t } from "../support/app";
import { openAccount } from "../support/auth";
import { fillBookingForm } from "../support/bookings";
import { getDayCell } from "../support/calendar";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

const DEVICES_URL = `${API_URL}/me/auth-sessions`;

test("a request that is still loading", async ({ page, saveScreenshot }) => {
  // A route that is neither fulfilled nor continued stays pending.
  await page.route(DEVICES_URL, () => undefined);
  await openApp(page, (await createBusiness("empty")).owner);
  await openAccount(page);
  await getButton(page, t("account.devices.title")).click();
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await saveScreenshot("state-loading");
});

test("a server error", async ({ page, saveScreenshot }) => {
  await page.route(DEVICES_URL, (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "Internal error" } }),
  );
  await openApp(page, (await createBusiness("empty")).owner);
  await openAccount(page);
  await getButton(page, t("account.devices.title")).click();
  await expect(getHeading(page, t("errors.loadFailedTitle"))).toBeVisible();
  await saveScreenshot("state-server-error");
});

test("staff who may not create a booking", async ({ page, today, saveScreenshot }) => {
  const { owner, staff } = await createBusiness("empty");
  await createMemberApiClient(owner).PATCH("/members/{id}", {
    params: { path: { id: staff.memberId } },
    body: { canCreateBooking: false },
  });
  await openApp(page, staff);
  await getDayCell(page, today).click();
  await expect(page.getByText(t("calendar.day.notAllowed")).first()).toBeVisible();
  await saveScreenshot("state-not-allowed");
});

test("leaving an edited form", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("empty")).owner);
  await getButton(page, t("calendar.newBooking")).click();
  await fillBookingForm(page, "Çağrı Şen");
  await getButton(page, t("common.close")).click();
  await expect(getHeading(page, t("common.discardForm.title"))).toBeVisible();
  await saveScreenshot("state-discard-form");
});
