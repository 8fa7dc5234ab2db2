import { expect, type Page } from "@playwright/test";

import type { DrawerParamList } from "@/app/navigation/routes";
import { i18n } from "@/i18n";
import { CREDENTIALS_KEY, fetchCredentials } from "@/lib/auth/authStore";

import { type Login, server } from "./devServer";
import { API_URL } from "./environment";

/** Translates into the language of the running test, so that one test can serve both. */
export const t = i18n.t.bind(i18n);

/** Starts the app on a new device, signed in if `login` is given. */
export async function openApp(page: Page, login?: Login) {
  const storedItems = new Map([["telli.apiUrl", API_URL]]);
  if (login) {
    const credentials = await fetchCredentials(server, login.token);
    storedItems.set(`secure/${CREDENTIALS_KEY}`, JSON.stringify(credentials));
  }
  await page.addInitScript(
    (items) => {
      // A reload keeps what the app has stored or erased since.
      if (localStorage.length > 0) return;
      for (const [key, value] of items) localStorage.setItem(key, value);
    },
    [...storedItems],
  );
  await page.goto("/");
  if (login) await expect(getButton(page, t("common.openMenu"))).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

/** Returns a button whose name has more text than `title`, such as a row with a subtitle. */
export function getRow(page: Page, title: string) {
  return page.getByRole("button", { name: title });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true });
}

export async function openFromMenu(page: Page, screenName: keyof DrawerParamList) {
  await getButton(page, t("common.openMenu")).click();
  await page.getByRole("tab", { name: t(`navigation.${screenName}`) }).click();
}

export async function pickDate(page: Page, label: string, date: string) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await page.locator("input[type=date]").fill(date);
  await getButton(page, t("common.done")).click();
}
