import type { Page } from "@playwright/test";

import { readBody } from "@/lib/api/apiClient";

import { getButton, getField, openFromMenu, t } from "./app";
import { createMemberApiClient, type Login } from "./devServer";
import { expect } from "./fixtures";

const LOGO_PATH = "src/assets/splash-icon.png";

export function createPackage(login: Login, name: string, items = ["Çorba", "Pilav", "Baklava"]) {
  return readBody(createMemberApiClient(login).POST("/packages", { body: { name, items } }));
}

export async function openPackage(page: Page, name: string) {
  await openFromMenu(page, "Packages");
  await page.getByRole("button", { name }).click();
  await expect(getButton(page, t("packages.share.title"))).toBeVisible();
}

export async function startOfferToNewClient(page: Page) {
  await openFromMenu(page, "Packages");
  await getButton(page, t("offers.send.title")).click();
  await getField(page, t("clients.name")).fill("İlknur Işık");
  await getField(page, t("clients.phone")).fill("0542 000 11 22");
}

export async function openBusinessProfile(page: Page) {
  await openFromMenu(page, "Settings");
  await page.getByRole("button", { name: t("settings.businessProfile") }).click();
  await expect(page.getByRole("heading", { name: t("business.title") })).toBeVisible();
}

/** Uploads a logo on the open business profile. */
export async function uploadLogo(page: Page) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, t("business.logo.add")).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await expect(getButton(page, t("business.logo.remove"))).toBeEnabled();
}

/** Returns the offer's link from the text that the messaging app was opened with. */
export async function readSentLink(page: Page) {
  await page.waitForFunction(() => window.telliPreview.links.openedUrls.length > 0);
  const [messageUrl = ""] = await page.evaluate(() => window.telliPreview.links.openedUrls);
  const link = new URL(messageUrl).searchParams.get("text")?.match(/http\S+/)?.[0];
  if (!link) throw new Error(`expected a link in the text of messageUrl=${messageUrl}`);
  return link;
}
