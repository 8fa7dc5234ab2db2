import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { getBusinessDate } from "@/lib/dates";
import { getQueueKey } from "@/lib/sync/queueStorage";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildClientCreate,
  buildMoneyUpdate,
  buildPaymentCreate,
} from "@test/sync/changes";

import { getButton, openApp, t } from "../support/app";
import { createBooking } from "../support/bookings";
import { createBusiness, setTrial } from "../support/devServer";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { blockServer, enableAirplaneMode, getSyncBanner, restartWithQueue } from "../support/sync";

/** Opens the app, and builds a second client's booking and deposit for a slot that is taken. */
async function openWithTakenSlot(page: Page, clientName = "Çağrı Şen") {
  const business = await createBusiness("empty");
  const { id: bookingId, hallId, date } = await createBooking(business.owner);
  await openApp(page, business.owner);
  const client = buildClientCreate(randomUUID(), clientName);
  const booking = buildBookingCreate({ hallId, date, clientId: client.recordId }, randomUUID());
  const total = buildMoneyUpdate({ totalAmount: 12_500_000_00 }, booking.recordId);
  const deposit = buildPaymentCreate({
    bookingId: booking.recordId,
    paidAt: getBusinessDate(Date.now()),
  });
  return { business, bookingId, client, bookingChanges: [booking, total, deposit] };
}

async function openPendingChanges(page: Page, banner: ReturnType<typeof getSyncBanner>) {
  await banner.click();
  await expect(page.getByRole("heading", { name: t("sync.pending.title") })).toBeVisible();
}

test("changes that wait offline", async ({ page, saveScreenshot }) => {
  const { business, client, bookingChanges } = await openWithTakenSlot(page);
  await enableAirplaneMode(page);
  await page.reload();
  await openPendingChanges(page, getSyncBanner(page, "offline", 0));
  await saveScreenshot("sync-empty");

  await restartWithQueue(page, business.owner, [client, ...bookingChanges]);
  await expect(getSyncBanner(page, "offline", 4)).toBeVisible();
  await saveScreenshot("sync-banner-offline");
  await openPendingChanges(page, getSyncBanner(page, "offline", 4));
  await saveScreenshot("sync-offline");
});

test("a conflict", async ({ page, saveScreenshot }) => {
  const longName = "Abdurrahman Muhammed Çağrı Karaosmanoğlu Şenyurt ve Ailesi";
  const { business, client, bookingChanges } = await openWithTakenSlot(page, longName);

  await restartWithQueue(page, business.owner, [client, ...bookingChanges]);
  await expect(getSyncBanner(page, "rejected", 1)).toBeVisible();
  await saveScreenshot("sync-banner-rejected");
  await openPendingChanges(page, getSyncBanner(page, "rejected", 1));
  await saveScreenshot("sync-conflict");
  await getButton(page, t("sync.pending.discard")).click();
  await expect(getButton(page, t("sync.discard.cancel"))).toBeInViewport({ ratio: 1 });
  await saveScreenshot("sync-discard");
});

test("field errors and a refusal", async ({ page, saveScreenshot }) => {
  const { staff } = await createBusiness("empty");
  const { id, hallId } = await createBooking(staff);
  await openApp(page, staff);

  await restartWithQueue(page, staff, [
    buildBookingUpdate({ guestCount: 900 }, id),
    buildBookingUpdate({ notes: "Havai fişek yok" }, id),
    { entity: "halls", op: "update", recordId: hallId, payload: { capacity: 900 } },
  ]);

  await openPendingChanges(page, getSyncBanner(page, "rejected", 2));
  await saveScreenshot("sync-field-errors");

  await getButton(page, t("sync.pending.discard")).first().click();
  await expect(getButton(page, t("sync.discard.cancel"))).toBeInViewport({ ratio: 1 });
  await saveScreenshot("sync-discard-edit");
});

test("a server that does not answer", async ({ page, saveScreenshot }) => {
  const { business, bookingId, client, bookingChanges } = await openWithTakenSlot(page);
  const edit = buildBookingUpdate({ guestCount: 250 }, bookingId);
  await page.route(`${API_URL}/**`, () => undefined);
  await restartWithQueue(page, business.owner, [edit]);
  await expect(page.getByText(t("sync.condition.sending", { count: 1 }))).toBeVisible();
  await saveScreenshot("sync-banner-sending");

  await blockServer(page);
  await restartWithQueue(page, business.owner, [
    { ...client, attempts: 4 },
    ...bookingChanges,
    edit,
  ]);
  await openPendingChanges(page, getSyncBanner(page, "flagged", 1));
  await saveScreenshot("sync-flagged");
});

test("changes that wait for activation", async ({ page, saveScreenshot }) => {
  const { business, client } = await openWithTakenSlot(page);
  await setTrial(business, { status: "expired", trialEndsAt: new Date().toISOString() });

  await restartWithQueue(page, business.owner, [client]);

  await expect(getSyncBanner(page, "paused", 1)).toBeVisible();
  await saveScreenshot("sync-banner-paused");
});

test("the first sync", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);

  async function captureStart(name: string, expectedText: string) {
    await page.reload();
    await expect(page.getByText(expectedText)).toBeVisible();
    await saveScreenshot(`first-sync-${name}`);
  }

  await page.route(/\/sync\?/, () => undefined);
  await page.route(/\/sync\?cursor=$/, (route) =>
    route.fulfill({ json: { cursor: "next", hasMore: true, progress: 0.6, changes: {} } }),
  );
  await page.evaluate((key) => localStorage.removeItem(key), `${owner.memberId}/cache/v1/cursor`);
  await captureStart("progress", t("sync.firstSync.progress"));
  await blockServer(page);
  await captureStart("failed", t("sync.firstSync.failed.title"));
  await enableAirplaneMode(page);
  await captureStart("offline", t("sync.firstSync.offline.title"));
  await page.evaluate((key) => localStorage.setItem(key, "{"), getQueueKey(owner.memberId));
  await captureStart("unreadable", t("sync.firstSync.unreadable.title"));
});
