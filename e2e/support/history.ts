import type { Page } from "@playwright/test";

import { getButton, t } from "./app";
import { openBooking } from "./bookings";

export async function openHistory(page: Page, clientName: string) {
  await openBooking(page, clientName);
  await getButton(page, t("common.moreActions")).click();
  await getButton(page, t("bookings.actions.openHistory")).last().click();
}
