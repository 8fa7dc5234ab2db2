import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { TRIAL_DAY_COUNT } from "@/lib/trial";

import { getButton, getField, getRow, openFromMenu, t } from "./app";
import { listMailedCodes, type Login } from "./devServer";

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@telli.example`;
}

/** Waits for the first code mailed to `email` and types it. */
export async function enterMailedCode(page: Page, email: string) {
  await expect.poll(() => listMailedCodes(email)).toHaveLength(1);
  const [code = ""] = await listMailedCodes(email);
  await getField(page, t("auth.code.label")).fill(code);
}

export async function signInWithPassword(page: Page, login: Pick<Login, "email" | "password">) {
  await getField(page, t("auth.email")).fill(login.email);
  await getField(page, t("auth.password")).fill(login.password);
  await getButton(page, t("auth.signIn.submit")).click();
}

export async function signInWithCode(page: Page, email: string) {
  await getField(page, t("auth.email")).fill(email);
  await getButton(page, t("auth.mailCode")).click();
  await enterMailedCode(page, email);
}

/** Creates an account without a password, from the sign-in screen. */
export async function signUp(page: Page, name: string, email = createEmailAddress()) {
  await getRow(page, t("auth.signIn.startTrial", { days: TRIAL_DAY_COUNT })).click();
  await getField(page, t("auth.name")).fill(name);
  await getField(page, t("auth.email")).fill(email);
  await getButton(page, t("auth.signUp.submit")).click();
  await enterMailedCode(page, email);
}

export async function submitBusiness(page: Page) {
  await getRow(page, t("auth.welcome.create")).click();
  await getField(page, t("auth.business.name")).fill("Nilüfer Davet");
  await getField(page, t("halls.name")).fill("Safir");
  await getField(page, t("halls.capacity")).fill("450");
  await getButton(page, t("auth.business.submit")).click();
}

export async function submitInviteCode(page: Page, code: string) {
  await getRow(page, t("auth.welcome.join")).click();
  await getField(page, t("auth.join.code")).fill(code);
  await getButton(page, t("auth.join.submit")).click();
}

export async function openAccount(page: Page) {
  await openFromMenu(page, "Settings");
  await getButton(page, t("settings.account")).click();
}

export async function signOut(page: Page) {
  const name = t("account.signOut.action");
  await openFromMenu(page, "Settings");
  await getButton(page, name).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}
