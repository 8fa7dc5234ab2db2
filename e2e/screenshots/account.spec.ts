import { createApiClient } from "@/lib/api/apiClient";

import { getButton, getField, getHeading, getRow, openApp, t } from "../support/app";
import { openAccount } from "../support/auth";
import { createBusiness, server } from "../support/devServer";
import { expect, test } from "../support/fixtures";

for (const [role, dataset] of [
  ["owner", "empty"],
  ["staff", "long-names"],
] as const) {
  test(`account of the ${role}`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness(dataset))[role]);
    await openAccount(page);
    await expect(getField(page, t("auth.name"))).toBeVisible();
    await saveScreenshot(`account-${role}`);

    await getButton(page, t("account.deletion.title")).click();
    await expect(getHeading(page, t(`account.deletion.${role}.heading`))).toBeVisible();
    await saveScreenshot(`account-deletion-${role}`);
  });
}

test("password, devices and privacy", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  const body = { email: owner.email, password: owner.password, deviceName: "Galaxy A55" };
  await createApiClient(server).POST("/auth/sign-in", { body });
  await openApp(page, owner);
  await openAccount(page);

  await getButton(page, t("account.devices.title")).click();
  await expect(getRow(page, body.deviceName)).toBeVisible();
  await saveScreenshot("account-devices");
  await getButton(page, t("common.back")).click();

  await getRow(page, t("account.privacy.title")).click();
  await expect(getHeading(page, t("account.privacy.user.title"))).toBeVisible();
  await saveScreenshot("account-privacy");
  await getButton(page, t("common.back")).click();

  await getButton(page, t("account.password.change")).click();
  await getField(page, t("account.reauthentication.currentPassword")).fill("wrong password");
  await getField(page, t("auth.newPassword.label")).fill("yeni şifrem 2027");
  await getButton(page, t("account.password.save")).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot("account-password-refused");

  await getButton(page, t("account.reauthentication.useCode")).click();
  await getField(page, t("auth.code.label")).fill("4821");
  await saveScreenshot("account-password-code");
});
