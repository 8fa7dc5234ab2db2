import { getButton, getField, openApp, openFromMenu, t } from "../support/app";
import { createBusiness, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { createPackage, openBusinessProfile, openPackage, uploadLogo } from "../support/selling";

test("packages", async ({ page, context, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openPackage(page, "Altın Menü");
  await saveScreenshot("package-editor");
  await getField(page, t("packages.editor.notes")).scrollIntoViewIfNeeded();
  await saveScreenshot("package-editor-items");
  await getButton(page, t("packages.share.title")).click();
  await page.getByRole("switch").click();
  await saveScreenshot("package-share");
  await getButton(page, t("common.close")).click();
  await getButton(page, t("common.back")).click();
  await saveScreenshot("packages");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Kına Menüsü" }).click();
  await page.getByRole("button", { name: t("packages.actions.archive") }).click();
  await getButton(page, t("common.back")).click();
  await page.getByRole("button", { name: "Kına Menüsü" }).scrollIntoViewIfNeeded();
  await saveScreenshot("packages-archived-offline");
});

test("a first package", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("empty")).owner);
  await openFromMenu(page, "Packages");
  await expect(page.getByText(t("packages.emptyTitle"))).toBeVisible();
  await saveScreenshot("packages-empty");
  await getButton(page, t("packages.add")).click();
  await getButton(page, t("packages.editor.save")).click();
  await expect(page.getByText(t("packages.items.tooFew"))).toBeVisible();
  await saveScreenshot("package-editor-errors");
});

test("packages with long names", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("long-names")).owner);
  await openPackage(page, "Osmanlı");
  await saveScreenshot("package-editor-long-names");
  await getButton(page, t("common.back")).click();
  await saveScreenshot("packages-long-names");
});

test("a read-only card with 60 items", async ({ page, saveScreenshot }) => {
  const business = await createBusiness("empty");
  const dishes = ["Haydari", "Acılı ezme", "Zeytinyağlı yaprak sarma", "Su böreği", "İç pilav"];
  await createPackage(business.owner, "Açık Büfe", Array.from({ length: 12 }, () => dishes).flat());
  await setTrial(business, { status: "expired" });
  await openApp(page, business.staff);
  await openPackage(page, "Açık Büfe");
  await saveScreenshot("package-read-only");
});

test("business profile", async ({ page, context, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openBusinessProfile(page);
  await saveScreenshot("business-profile");
  await uploadLogo(page);
  await expect(page.locator("img[src*='/logos/']")).not.toHaveJSProperty("naturalWidth", 0);
  await context.setOffline(true);
  await expect(page.getByText(t("business.offline"))).toBeVisible();
  await saveScreenshot("business-profile-logo-offline");
});
