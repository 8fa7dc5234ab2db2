import { getButton, getField, openApp, t } from "../support/app";
import { enterMailedCode, openAccount, signInWithPassword } from "../support/auth";
import { createBusiness, createMemberApiClient, createSecondLogin } from "../support/devServer";
import { expect, test } from "../support/fixtures";

test("deleting the owner's account ends every member's access", async ({ page }) => {
  const { owner, staff } = await createBusiness("empty");
  await openApp(page, owner);
  await openAccount(page);
  await getButton(page, t("account.deletion.title")).click();
  await getField(page, t("account.reauthentication.currentPassword")).fill(owner.password);

  await getButton(page, t("account.deletion.owner.submit")).click();
  await getButton(page, t("account.deletion.confirm")).click();

  await signInWithPassword(page, owner);
  await expect(page.getByText(t("errors.request.invalid_credentials"))).toBeVisible();
  await expect(page.getByText(t("auth.signIn.revokedTitle"))).toBeHidden();
  await expect(createMemberApiClient(staff).GET("/me")).rejects.toThrow("status=401");
});

test("changing the password with a mailed code signs out the other devices", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  const secondLogin = await createSecondLogin(owner);
  await openApp(page, owner);
  await openAccount(page);
  await getButton(page, t("account.password.change")).click();
  await getButton(page, t("account.reauthentication.useCode")).click();
  await enterMailedCode(page, owner.email);
  await getField(page, t("auth.newPassword.label")).fill("yeni şifrem 2027");

  await getButton(page, t("account.password.save")).click();

  await expect(getButton(page, t("account.devices.title"))).toBeVisible();
  await expect(createMemberApiClient(secondLogin).GET("/me")).rejects.toThrow("status=401");
});
