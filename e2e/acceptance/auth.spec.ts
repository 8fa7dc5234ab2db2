import type { Page } from "@playwright/test";

import { HALL_SESSIONS } from "@/lib/availability/slots";
import { getMonth, getMonthRange, listDates } from "@/lib/months";

import { getButton, getField, getHeading, getRow, openApp, openFromMenu, t } from "../support/app";
import {
  enterMailedCode,
  signInWithCode,
  signInWithPassword,
  signOut,
  signUp,
  submitBusiness,
  submitInviteCode,
} from "../support/auth";
import { expectSessionStatus } from "../support/calendar";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { dropNextResponse } from "../support/sync";
import { createInvite } from "../support/team";

async function retryAfterFailure(page: Page, buttonName: string) {
  await expect(page.getByText(t("errors.request.unreachable"))).toBeVisible();
  await getButton(page, buttonName).click();
}

test("check 1: a new business has an all-free calendar and 15 trial days", async ({
  page,
  today,
}) => {
  await openApp(page);
  await signUp(page, "Nilüfer Aksoy");

  await submitBusiness(page);

  const month = getMonth(today);
  for (const date of listDates(getMonthRange(month))) {
    for (const session of HALL_SESSIONS) await expectSessionStatus(page, date, session, "free");
  }
  await openFromMenu(page, "Settings");
  await expect(page.getByText("15 days left").first()).toBeVisible();
});

test("a member signs in with a mailed code", async ({ page }) => {
  const { staff } = await createBusiness("empty");
  await openApp(page);

  await signInWithCode(page, staff.email);

  await expect(getHeading(page, "Lale Davet")).toBeVisible();
});

test("a forgotten password is replaced with one that signs in", async ({ page }) => {
  const { email } = (await createBusiness("empty")).owner;
  const password = "yeni şifrem 2027";
  await openApp(page);

  await getField(page, t("auth.email")).fill(email);
  await getButton(page, t("auth.signIn.forgotPassword")).click();
  await getButton(page, t("auth.reset.sendCode")).click();
  await enterMailedCode(page, email);
  await getField(page, t("auth.newPassword.label")).fill(password);
  await getButton(page, t("auth.newPassword.submit")).click();

  await signOut(page);
  await signInWithPassword(page, { email, password });
  await expect(getHeading(page, "Lale Davet")).toBeVisible();
});

for (const path of ["/businesses", "/halls"]) {
  test(`a retry after a lost response of POST ${path} leaves one hall`, async ({ page }) => {
    await openApp(page);
    await signUp(page, "Nilüfer Aksoy");
    await dropNextResponse(page, path);
    await submitBusiness(page);

    await retryAfterFailure(page, t("auth.business.submit"));

    await openFromMenu(page, "Settings");
    await getButton(page, new RegExp(`^${t("halls.title")}`)).click();
    await expect(getRow(page, "Safir")).toHaveCount(1);
  });
}

test("a retry after a lost response of POST /invites/accept opens the business", async ({
  page,
}) => {
  const invite = await createInvite((await createBusiness("empty")).owner);
  await openApp(page);
  await signUp(page, "Selin Kurt");
  await dropNextResponse(page, "/invites/accept");
  await submitInviteCode(page, invite.code);

  await retryAfterFailure(page, t("auth.join.submit"));

  await expect(getHeading(page, "Lale Davet")).toBeVisible();
});
