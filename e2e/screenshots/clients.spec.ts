import { getButton, getField, openApp, openFromMenu, t } from "../support/app";
import { openClient } from "../support/clients";
import { createBusiness, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";

test("client list and form", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openFromMenu(page, "Clients");
  await page.getByRole("searchbox").click();
  await saveScreenshot("clients-list");

  await page.getByRole("searchbox").fill("xyz");
  await expect(page.getByText(t("clients.noResultsTitle"))).toBeVisible();
  await saveScreenshot("clients-no-results");

  await getButton(page, t("clients.add")).click();
  await getField(page, t("clients.name")).fill("Se");
  await getButton(page, t("clients.form.save")).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot("clients-form");
});

test("the first client, added offline", async ({ page, context, saveScreenshot }) => {
  await openApp(page, (await createBusiness("empty")).staff);
  await openFromMenu(page, "Clients");
  await context.setOffline(true);
  await page.getByText(t("clients.emptyTitle")).click();
  await saveScreenshot("clients-empty");

  await getButton(page, t("clients.add")).click();
  await getField(page, t("clients.name")).fill("Murat Kaya");
  await getField(page, t("clients.phone")).fill("532 000 22 33");
  await getButton(page, t("clients.form.save")).click();
  await expect(page.getByRole("heading", { name: "Murat Kaya" })).toBeVisible();
  await saveScreenshot("clients-detail-staff");
});

test("client detail and erasure", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openClient(page, "Selin Çelik");
  await saveScreenshot("clients-detail");

  await page.getByRole("button", { name: t("clients.erasure.action") }).click();
  await expect(getButton(page, t("clients.erasure.confirm"))).toBeInViewport();
  await saveScreenshot("clients-erasure");
});

test("read-only client with long names", async ({ page, saveScreenshot }) => {
  const business = await createBusiness("long-names");
  await setTrial(business, { status: "expired" });
  await openApp(page, business.owner);
  await openClient(page, "Ümmügülsüm");
  await saveScreenshot("clients-detail-long-names");
});
