import type { Page } from "@playwright/test";

import { DAY_MS, SECOND_MS } from "@/constants/time";

import { getButton, openApp, t } from "../support/app";
import { signOut } from "../support/auth";
import { createBooking } from "../support/bookings";
import { expectSessionStatus, getDayCell, showMonth } from "../support/calendar";
import {
  createBusiness,
  createMemberApiClient,
  listPushes,
  type Login,
  runJobs,
} from "../support/devServer";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import {
  getBell,
  getInstant,
  listPresentedNotifications,
  listScheduledNotifications,
  saveFirstBooking,
  setPreviewOptions,
} from "../support/notifications";

const PUSH_TOKEN = { token: "device-token", platform: "android" } as const;

function createOption(owner: Login, remainingMs: number) {
  return createBooking(owner, { status: "option", optionExpiresAt: getInstant(remainingMs) });
}

/** The development server always has a gateway, so this edits its answer to `GET /me`. */
async function disablePush(page: Page) {
  await page.route(`${API_URL}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isPushEnabled: false } });
  });
}

test("check 4: an option expiring in 24 h is pushed to the owner, and its day shows the badge", async ({
  page,
}) => {
  const { owner } = await createBusiness("empty");
  await setPreviewOptions(page, { pushToken: PUSH_TOKEN });
  await openApp(page, owner);
  const { date } = await createOption(owner, DAY_MS);

  await runJobs();

  await expect
    .poll(() => listPushes(owner))
    .toMatchObject([{ body: expect.stringContaining("İlknur Işık") }]);
  await expect(getBell(page)).toHaveAccessibleName("Notifications, 1 unread");
  await showMonth(page, date);
  await expect(getDayCell(page, date)).toHaveAccessibleName(
    new RegExp(t("calendar.badge.expiring")),
  );
});

test("check 4: without a relay, the phone itself notifies of the option", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await setPreviewOptions(page, { pushToken: PUSH_TOKEN });
  await disablePush(page);
  await openApp(page, owner);

  const { id } = await createOption(owner, DAY_MS);

  await expect
    .poll(() => listPresentedNotifications(page))
    .toMatchObject([{ title: expect.stringContaining("Option expires"), data: { bookingId: id } }]);
});

test("a phone with push schedules the event reminder and leaves the option to the server", async ({
  page,
}) => {
  const { owner } = await createBusiness("empty");
  await setPreviewOptions(page, { pushToken: PUSH_TOKEN });
  await Promise.all([page.waitForResponse(`${API_URL}/me/push-token`), openApp(page, owner)]);

  await createOption(owner, DAY_MS);
  await createBooking(owner, { session: "day" });

  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ title: "Wedding in 2 days" }]);
  expect(await listPresentedNotifications(page)).toEqual([]);
});

test("check 5: the expiry job cancels an expired option and frees its session", async ({
  page,
}) => {
  const { owner } = await createBusiness("empty");
  const { id, date } = await createOption(owner, 5 * SECOND_MS);
  await openApp(page, owner);

  await expect(async () => {
    await runJobs();
    const { data } = await createMemberApiClient(owner).GET("/bookings/{id}", {
      params: { path: { id } },
    });
    expect(data).toMatchObject({ status: "cancelled", cancellationCause: "expired" });
  }).toPass();

  await showMonth(page, date);
  await expectSessionStatus(page, date, "evening", "free");
  await getBell(page).click();
  await expect(getButton(page, /An option has expired/)).toBeVisible();
});

test("a tapped reminder opens its booking from a cold start", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  const { id } = await createBooking(owner, { notes: "Ceremony in the garden" });
  await openApp(page, owner);
  await setPreviewOptions(page, { launchTap: { bookingId: id } });

  await page.reload();

  await expect(page.getByText("Ceremony in the garden")).toBeVisible();
});

test("a tapped push opens a booking that was created while the app was closed", async ({
  page,
}) => {
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);
  await page.goto("/metadata.json");
  const { id } = await createBooking(owner, { notes: "Ceremony in the garden" });
  await setPreviewOptions(page, { launchTap: { notificationId: "push", bookingId: id } });

  await page.goto("/");

  await expect(page.getByText("Ceremony in the garden")).toBeVisible();
});

test("the first booking leads to the permission question and then to its reminder", async ({
  page,
}) => {
  await setPreviewOptions(page, { permission: "undetermined" });
  await openApp(page, (await createBusiness("empty")).owner);
  await saveFirstBooking(page);

  await getButton(page, "Turn on notifications").click();

  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);
});

test("signing out leaves no reminder scheduled", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner);
  await openApp(page, owner);
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);

  await signOut(page);

  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
});
