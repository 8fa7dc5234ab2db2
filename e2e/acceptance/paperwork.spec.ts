import { getButton, getRow, openApp, openFromMenu, t } from "../support/app";
import { fetchBookings, openBooking } from "../support/bookings";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { chooseSpreadsheet, openImport, SAMPLE_CSV } from "../support/imports";
import { createPricedBooking, PRICED_CLIENT_NAME } from "../support/payments";

test("the valid rows of a spreadsheet reach the server and the Calendar", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);
  await openImport(page);
  await chooseSpreadsheet(page, SAMPLE_CSV);

  await getButton(page, t("imports.confirm", { count: 2 })).click();
  await getButton(page, t("imports.openCalendar")).click();

  await expect(getRow(page, "Çağrı Şen")).toBeVisible();
  expect(await fetchBookings(owner)).toHaveLength(2);
});

test("the export shares an xlsx file", async ({ page }) => {
  await openApp(page, (await createBusiness("empty")).owner);
  await openFromMenu(page, "Settings");

  await Promise.all([page.waitForEvent("download"), getRow(page, t("settings.export")).click()]);

  const [workbook] = await page.evaluate(() => window.telliPreview.sharing.workbooks);
  expect(Buffer.from(workbook?.bytes ?? []).toString()).toContain("xl/workbook.xml");
});

test("a shared contract shows the booking's balance", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await createPricedBooking(owner);
  await openApp(page, owner);
  await openBooking(page, PRICED_CLIENT_NAME);

  await getButton(page, t("documents.contract")).click();
  await getButton(page, t("documents.sharePdf.en")).click();

  await expect
    .poll(() => page.evaluate(() => window.telliPreview.sharing.pdfs))
    .toMatchObject([{ html: expect.stringContaining("70,000") }]);
});
