import { setTimeout } from "node:timers/promises";

import { expect, type Page, test as baseTest } from "@playwright/test";

import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { i18n } from "@/i18n";
import { getBusinessDate } from "@/lib/dates";

const MIDNIGHT_TIMEOUT_MS = 5 * MINUTE_MS;

interface Fixtures {
  /** Istanbul's date, which stays the same until the test ends. */
  today: string;
  /** A second phone, with a storage of its own. */
  otherPage: Page;
  /** Saves `screenshots/<project>/<name>.png`. */
  saveScreenshot: (name: string) => Promise<void>;
}

async function expectNoPageErrors(page: Page, runTest: (page: Page) => Promise<void>) {
  const pageErrors: Error[] = [];
  page.on("pageerror", (error) => pageErrors.push(error));
  await runTest(page);
  expect(pageErrors).toEqual([]);
}

/** Waits for a toast to uncover the header, and for a new sheet or list to be laid out. */
async function waitUntilSettled(page: Page) {
  await expect(page.locator("#root").getByRole("status")).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    // Layout callbacks run in the first frame, and their result is painted in the second.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

export const test = baseTest.extend<Fixtures>({
  // Sets the language of `t`.
  async page({ page, locale }, runTest) {
    await i18n.changeLanguage(locale?.startsWith("tr") ? "tr" : "en");
    await expectNoPageErrors(page, runTest);
  },

  async otherPage({ browser }, runTest) {
    const page = await browser.newPage();
    await expectNoPageErrors(page, runTest).finally(() => page.close());
  },

  // Every test that could run across midnight starts after it.
  today: [
    async ({}, runTest, { timeout }) => {
      while (getBusinessDate(Date.now() + timeout) !== getBusinessDate(Date.now())) {
        await setTimeout(SECOND_MS);
      }
      await runTest(getBusinessDate(Date.now()));
    },
    { auto: true, timeout: MIDNIGHT_TIMEOUT_MS },
  ],

  async saveScreenshot({ page }, runTest, { project }) {
    await runTest(async (name) => {
      await waitUntilSettled(page);
      await page.screenshot({
        path: `screenshots/${project.name}/${name}.png`,
        animations: "disabled",
      });
    });
  },
});

export { expect };
