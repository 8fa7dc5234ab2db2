import { TRIAL_DAY_COUNT } from "@/lib/trial";

import { getButton, getField, getHeading, getRow, openApp, t } from "../support/app";
import {
  createEmailAddress,
  enterMailedCode,
  signInWithCode,
  signInWithPassword,
  submitInviteCode,
} from "../support/auth";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";

test("sign-in and sign-up", async ({ page, saveScreenshot }) => {
  await openApp(page);
  await expect(getButton(page, t("auth.mailCode"))).toBeVisible();
  await saveScreenshot("auth-sign-in");

  await signInWithPassword(page, { email: createEmailAddress(), password: "wrong password" });
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot("auth-sign-in-refused");

  await getRow(page, t("auth.signIn.startTrial", { days: TRIAL_DAY_COUNT })).click();
  await expect(getHeading(page, t("auth.signUp.title"))).toBeVisible();
  await saveScreenshot("auth-sign-up");

  await getField(page, t("auth.name")).fill("Nilüfer Aksoy");
  await getField(page, t("auth.signUp.password")).fill("yeni şifrem 2027");
  await getButton(page, t("auth.signUp.submit")).click();
  await expect(page.getByText(t("auth.code.existingAccount"))).toBeVisible();
  await saveScreenshot("auth-sign-up-code");
});

test("revoked sign-in", async ({ page, saveScreenshot }) => {
  const { staff } = await createBusiness("empty");
  await openApp(page, staff);

  await createMemberApiClient(staff).POST("/auth/sign-out");

  await expect(page.getByText(t("auth.signIn.revokedTitle"))).toBeVisible();
  await saveScreenshot("auth-revoked");
});

test("forgotten password", async ({ page, saveScreenshot }) => {
  const email = createEmailAddress();
  await openApp(page);
  await getField(page, t("auth.email")).fill(email);
  await getButton(page, t("auth.signIn.forgotPassword")).click();
  await expect(getHeading(page, t("auth.reset.title"))).toBeVisible();
  await saveScreenshot("auth-forgot-password");

  await getButton(page, t("auth.reset.sendCode")).click();
  await getField(page, t("auth.code.label")).fill("482");
  await saveScreenshot("auth-code");

  await getField(page, t("auth.code.label")).clear();
  await getButton(page, t("auth.continue")).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot("auth-code-error");

  await enterMailedCode(page, email);
  await expect(getHeading(page, t("auth.newPassword.title"))).toBeVisible();
  await saveScreenshot("auth-new-password");
});

test("onboarding", async ({ page, saveScreenshot }) => {
  await openApp(page);
  await signInWithCode(page, createEmailAddress());
  await getField(page, t("auth.name")).fill("Nilüfer Aksoy");
  await saveScreenshot("onboarding-name");

  await getButton(page, t("auth.continue")).click();
  await expect(getHeading(page, t("auth.welcome.title"))).toBeVisible();
  await saveScreenshot("onboarding-welcome");

  await getButton(page, t("account.deletion.title")).click();
  await expect(page.getByText(t("account.deletion.nonMember.message"))).toBeVisible();
  await saveScreenshot("onboarding-account-deletion");
  await getButton(page, t("common.back")).click();

  await getRow(page, t("auth.welcome.create")).click();
  await expect(getHeading(page, t("auth.business.title"))).toBeVisible();
  await saveScreenshot("onboarding-business");

  await getButton(page, t("common.back")).click();
  await submitInviteCode(page, "ACDE-2345");
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot("onboarding-join-refused");
});
