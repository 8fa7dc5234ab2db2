import { expect, type Page } from "@playwright/test";

import { getButton, getField, openFromMenu, t } from "./app";

export async function openClient(page: Page, clientName: string) {
  await openFromMenu(page, "Clients");
  await page.getByRole("searchbox").fill(clientName);
  await page.getByRole("button", { name: clientName }).first().click();
  await expect(page.getByRole("heading", { name: clientName })).toBeVisible();
}

/** Opens the form from a Booking detail or Day sheet, and types a new client into it. */
export async function startWaitlistEntry(page: Page, clientName: string, phone: string) {
  await getButton(page, t("waitlist.add")).click();
  await getField(page, t("clients.name")).fill(clientName);
  await getField(page, t("clients.phone")).fill(phone);
}
