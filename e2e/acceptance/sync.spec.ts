import type { Page } from "@playwright/test";

import { DAY_MS } from "@/constants/time";
import { readBody } from "@/lib/api/apiClient";
import { addDays, getBusinessDate } from "@/lib/dates";

import { getButton, getField, getRadio, openApp, pickDate, t } from "../support/app";
import { createBooking, fetchBookings, fillBookingForm, openBooking } from "../support/bookings";
import { expectSessionStatus, getDayCell, showMonth, startBooking } from "../support/calendar";
import { createBusiness, createMemberApiClient, createSecondLogin } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { enableAirplaneMode, getSyncBanner } from "../support/sync";

const EVENT_DATE = addDays(getBusinessDate(Date.now()), 5);

async function saveBooking(page: Page) {
  await getButton(page, t("bookingForm.saveBooking")).click();
}

async function bookEvening(page: Page) {
  await startBooking(page, EVENT_DATE, "evening", "book");
  await fillBookingForm(page, "Çağrı Şen");
  await saveBooking(page);
}

test("check 8: a booking added offline is pending until reconnecting syncs it", async ({
  page,
}) => {
  const { owner } = await createBusiness("empty");
  const pendingBadge = getButton(page, /Çağrı Şen/).getByText(t("sync.badge.pending"));
  const pendingLabel = new RegExp(t("calendar.badge.pending"));
  await openApp(page, owner);
  await page.context().setOffline(true);
  await bookEvening(page);
  await expect(pendingBadge).toBeVisible();
  await expect(getDayCell(page, EVENT_DATE)).toHaveAccessibleName(pendingLabel);
  await expect(getSyncBanner(page, "offline", 2)).toBeVisible();

  await page.context().setOffline(false);

  await expect(pendingBadge).toBeHidden();
  await expect(getDayCell(page, EVENT_DATE)).not.toHaveAccessibleName(pendingLabel);
  expect(await fetchBookings(owner)).toMatchObject([{ date: EVENT_DATE }]);
});

test("the app starts in airplane mode with its synced and its pending bookings", async ({
  page,
}) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner, { date: EVENT_DATE, session: "day", status: "option" });
  await openApp(page, owner);
  await enableAirplaneMode(page);
  await page.reload();
  await bookEvening(page);
  await expect(getSyncBanner(page, "offline", 2)).toBeVisible();

  await page.reload();

  await showMonth(page, EVENT_DATE);
  await expectSessionStatus(page, EVENT_DATE, "day", "option");
  await expectSessionStatus(page, EVENT_DATE, "evening", "booked");
});

test("a conflict is corrected in the form, and its deposit follows", async ({ page }) => {
  const { owner, staff } = await createBusiness("empty");
  await openApp(page, owner);
  await page.context().setOffline(true);
  await startBooking(page, EVENT_DATE, "evening", "book");
  await fillBookingForm(page, "Çağrı Şen");
  await getField(page, t("payments.total")).fill("100000");
  await getField(page, t("payments.price.deposit")).fill("30000");
  await saveBooking(page);
  await expect(getSyncBanner(page, "offline", 4)).toBeVisible();
  await createBooking(staff, { date: EVENT_DATE });
  await page.context().setOffline(false);
  await getSyncBanner(page, "rejected", 1).click();
  await expect(page.getByText("Conflict – choose another session")).toBeVisible();

  await getButton(page, t("sync.pending.correct")).click();
  await getRadio(page, t("common.session.day")).click();
  await saveBooking(page);

  await expect(page.getByText(t("sync.pending.emptyTitle"))).toBeVisible();
  const payments = await readBody(createMemberApiClient(owner).GET("/payments"));
  expect(payments.items).toMatchObject([{ amount: 30_000_00 }]);
  expect(await fetchBookings(owner)).toContainEqual(
    expect.objectContaining({ session: "day", guestCount: 400 }),
  );
});

test("another phone's edit does not overwrite an open form, nor the form that edit", async ({
  page,
}) => {
  const { owner, staff } = await createBusiness("empty");
  const { id } = await createBooking(owner, { clientName: "Çağrı Şen" });
  await openApp(page, owner);
  await openBooking(page, "Çağrı Şen");
  await page
    .getByRole("button", { name: t("bookings.actions.edit") })
    .first()
    .click();
  await getField(page, t("common.notes")).fill("No fireworks");
  const livePull = page.waitForResponse(/\/sync\?/);

  await createMemberApiClient(staff).PATCH("/bookings/{id}", {
    params: { path: { id } },
    body: { guestCount: 250, notes: "From the other phone" },
  });
  await (await livePull).finished();
  await saveBooking(page);

  await expect
    .poll(() => fetchBookings(owner))
    .toMatchObject([{ guestCount: 250, notes: "No fireworks" }]);
});

test("a phone signs out as soon as its auth session is revoked", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);

  await createMemberApiClient(owner).POST("/auth/sign-out");

  await expect(getButton(page, t("common.openMenu"))).toBeHidden();
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter((key) => key.startsWith(owner.memberId))).toEqual([]);
});

test("a phone whose clock is a month ahead still shows a running option", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner, { date: EVENT_DATE, status: "option" });
  await page.clock.setSystemTime(Date.now() + 30 * DAY_MS);

  await openApp(page, owner);

  await showMonth(page, EVENT_DATE);
  await expectSessionStatus(page, EVENT_DATE, "evening", "option");
});

test("3 July picked at 00:30 in Istanbul is 3 July in Los Angeles", async ({
  page,
  browser,
  today,
}) => {
  const { owner } = await createBusiness("empty");
  const date = `${new Date().getFullYear() + 1}-07-03`;
  const halfPastMidnight = new Date(`${today}T00:30:00+03:00`);
  await page.clock.setSystemTime(halfPastMidnight);
  // The app follows the server's time, so that must be 00:30 too.
  await page.route(/\/sync\?/, async (route) => {
    const response = await route.fetch();
    const headers = { ...response.headers(), date: halfPastMidnight.toUTCString() };
    await route.fulfill({ response, headers });
  });
  await openApp(page, owner);
  await startBooking(page, EVENT_DATE, "evening", "book");
  await fillBookingForm(page, "Çağrı Şen");
  await pickDate(page, t("bookingForm.date"), date);
  await saveBooking(page);

  const otherPhone = await browser.newPage({ timezoneId: "America/Los_Angeles" });
  await openApp(otherPhone, await createSecondLogin(owner));
  await showMonth(otherPhone, date);

  await expectSessionStatus(otherPhone, date, "evening", "booked");
  await openBooking(otherPhone, "Çağrı Şen");
  await expect(otherPhone.getByRole("heading", { name: /\b3 July\b/ })).toBeVisible();
  await otherPhone.close();
});
