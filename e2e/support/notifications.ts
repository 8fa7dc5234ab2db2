import type { Page } from "@playwright/test";

import { addDays, getBusinessDate } from "@/lib/dates";

import type { PreviewOptions } from "../../dev/preview/types";

import { getButton, t } from "./app";
import { fillBookingForm } from "./bookings";
import { startBooking } from "./calendar";

/** Sets the simulated phone's state for the next page load. */
export async function setPreviewOptions(page: Page, options: PreviewOptions) {
  await page.addInitScript((previewOptions) => {
    window.telliPreviewOptions = previewOptions;
  }, options);
}

export function listPresentedNotifications(page: Page) {
  return page.evaluate(() => window.telliPreview.notifications.presented);
}

export function listScheduledNotifications(page: Page) {
  return page.evaluate(() => window.telliPreview.notifications.scheduled);
}

export function getBell(page: Page) {
  return getButton(page, new RegExp(`^${t("notifications.title")}(,|$)`));
}

/** Returns the instant `offsetMs` from now. */
export function getInstant(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Books a wedding in ten days through the form, starting on the Calendar. */
export async function saveFirstBooking(page: Page) {
  await startBooking(page, addDays(getBusinessDate(Date.now()), 10), "evening", "book");
  await fillBookingForm(page, "İlknur Işık");
  await getButton(page, t("bookingForm.saveBooking")).click();
}
