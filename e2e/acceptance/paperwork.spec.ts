import type { Page } from "@playwright/test";

import { HOUR_MS } from "@/constants/time";

import { getButton, getField, getRadio, openApp, openFromMenu } from "../support/app";
import { openBooking } from "../support/bookings";
import { expectSessionStatus, showMonth } from "../support/calendar";
import { createBusiness, createMemberApiClient, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import {
  chooseSpreadsheet,
  openImport,
  SAMPLE_CSV,
  SAMPLE_DATE,
  UNKNOWN_HALL_CSV,
} from "../support/imports";
import { getInstant } from "../support/notifications";
import { createPricedBooking, PRICED_CLIENT_NAME } from "../support/payments";
import { createPackage, startOfferToNewClient } from "../support/selling";

let business: Awaited<ReturnType<typeof createBusiness>>;

test.beforeEach(async ({ page }) => {
  business = await createBusiness("empty");
  await openApp(page, business.owner);
});

/** Waits for the first shared PDF and returns the HTML that it is printed from. */
async function readSharedHtml(page: Page) {
  const html = await page.waitForFunction(() => window.telliPreview.sharing.pdfs[0]?.html);
  return html.jsonValue();
}

test.describe("import", () => {
  async function importSampleFile(page: Page) {
    await openImport(page);
    await chooseSpreadsheet(page, SAMPLE_CSV);
    await getButton(page, "Import 2 bookings").click();
    await getButton(page, "Open the calendar").click();
  }

  test("an imported booking reaches the calendar", async ({ page }) => {
    await importSampleFile(page);

    await showMonth(page, SAMPLE_DATE);

    await expectSessionStatus(page, SAMPLE_DATE, "evening", "booked");
  });

  test("a second import of the same file has nothing to add", async ({ page }) => {
    await importSampleFile(page);
    await openImport(page);

    await chooseSpreadsheet(page, SAMPLE_CSV);

    await expect(getRadio(page, "Already in Telli 2")).toBeVisible();
    await expect(getButton(page, /^Import \d/)).toBeHidden();
  });

  test("adding an unknown hall from the preview makes its row ready", async ({ page }) => {
    await openImport(page);
    await chooseSpreadsheet(page, UNKNOWN_HALL_CSV);
    await getButton(page, /^Add hall: Kır Bahçesi/).click();
    await getField(page, "Capacity").fill("600");

    await getButton(page, "Save hall").click();

    await expect(getButton(page, "Import 1 booking")).toBeVisible();
  });
});

test.describe("documents", () => {
  test.beforeEach(async ({ page }) => {
    await createPricedBooking(business.owner);
    await openBooking(page, PRICED_CLIENT_NAME);
  });

  test("the contract shows the booking's balance", async ({ page }) => {
    await getButton(page, "Contract").click();
    await getButton(page, "PDF in English").click();

    expect(await readSharedHtml(page)).toContain("70,000");
  });

  test("the contract holds the edited terms", async ({ page }) => {
    await getButton(page, "Contract").click();
    await getButton(page, "Contract terms").click();
    await getField(page, "Your terms").fill("Müzik gece yarısı biter.");
    await getButton(page, "Save terms").click();

    await getButton(page, "Contract").click();
    await getButton(page, "PDF in Turkish").click();

    expect(await readSharedHtml(page)).toContain("Müzik gece yarısı biter.");
  });

  test("a receipt states the amount in words", async ({ page }) => {
    await getButton(page, /^Deposit/).click();

    await getButton(page, "Share receipt").click();
    await getButton(page, "PDF in Turkish").click();

    expect(await readSharedHtml(page)).toContain("otuz bin Türk lirası");
  });
});

test("the workbook is exported after the trial has ended", async ({ page }) => {
  await setTrial(business, { trialEndsAt: getInstant(-HOUR_MS) });
  await expect(getButton(page, /^Trial ended/)).toBeVisible();
  await openFromMenu(page, "Settings");

  await getButton(page, "Export to Excel").click();

  const bytes = await page.waitForFunction(() => window.telliPreview.sharing.workbooks[0]?.bytes);
  // A workbook is a ZIP archive, which stores the names of its entries uncompressed.
  expect(Buffer.from((await bytes.jsonValue()) ?? []).toString()).toContain("xl/workbook.xml");
});

for (const showPrices of [true, false]) {
  test.describe(`an offer with showPrices=${showPrices}`, () => {
    const expectation = showPrices ? "has the price" : "has no price";

    test.beforeEach(async ({ page }) => {
      const { id } = await createPackage(business.owner, "Altın Menü");
      await createMemberApiClient(business.owner).PUT("/packages/{id}/price", {
        params: { path: { id } },
        body: { pricePerGuest: 975_00 },
      });
      await startOfferToNewClient(page);
      await page.getByRole("checkbox", { name: "₺975" }).click();
      await page.getByRole("switch", { name: "Show prices" }).setChecked(showPrices);
      await getButton(page, "Send on WhatsApp").click();
    });

    test(`the cards PDF ${expectation}`, async ({ page }) => {
      await getButton(page, "Share PDF").click();

      const html = await readSharedHtml(page);
      expect(html).toContain("Altın Menü");
      expect(html?.includes("₺975")).toBe(showPrices);
    });

    // A PNG has no text to assert on, so this reads the dialog's view that it is captured from.
    test(`the card to share as an image ${expectation}`, async ({ page }) => {
      await getButton(page, "Share Altın Menü as an image").click();

      const cardText = await page.getByRole("dialog").innerText();
      expect(cardText).toContain("Altın Menü");
      expect(cardText.includes("₺975")).toBe(showPrices);
    });
  });
}
