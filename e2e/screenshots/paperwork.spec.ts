import { getButton, getField, openApp, openFromMenu, t } from "../support/app";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { chooseSpreadsheet, openImport, SAMPLE_CSV, UNKNOWN_HALL_CSV } from "../support/imports";

test.beforeEach(async ({ page }) => {
  await openApp(page, (await createBusiness("empty")).owner);
});

test("import steps", async ({ page, saveScreenshot }) => {
  await openImport(page);
  await saveScreenshot("import-choose");

  await chooseSpreadsheet(page, "a shopping list");
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot("import-refused");

  await chooseSpreadsheet(page, SAMPLE_CSV);
  await expect(page.getByText("Hasan Er")).toBeVisible();
  await saveScreenshot("import-errors");

  await page.getByRole("radio", { name: t("imports.outcomes.ready") }).click();
  await saveScreenshot("import-ready");

  await getButton(page, t("imports.confirm", { count: 2 })).click();
  await expect(getButton(page, t("imports.openCalendar"))).toBeVisible();
  await saveScreenshot("import-done");
});

test("import with an unknown hall", async ({ page, saveScreenshot }) => {
  await openImport(page);

  await chooseSpreadsheet(page, UNKNOWN_HALL_CSV);

  await expect(page.getByText(t("imports.addHallHint"))).toBeVisible();
  await saveScreenshot("import-unknown-hall");
});

test("import in progress", async ({ page, saveScreenshot }) => {
  await page.route("**/imports?*", () => undefined);
  await openImport(page);

  await chooseSpreadsheet(page, SAMPLE_CSV);

  await expect(page.getByText(t("imports.progress.reading"))).toBeVisible();
  await saveScreenshot("import-reading");
});

test("contract terms", async ({ page, saveScreenshot }) => {
  await openFromMenu(page, "Settings");

  await page.getByRole("button", { name: t("settings.contractTerms") }).click();

  await expect(getField(page, t("documents.terms.label"))).toBeVisible();
  await saveScreenshot("contract-terms");
});
