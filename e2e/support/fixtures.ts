import { expect, test as baseTest } from "@playwright/test";

import { i18n } from "@/i18n";

interface Fixtures {
  /** Saves `screenshots/<project>/<name>.png`. */
  saveScreenshot: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  // Sets the language of `t`, and fails the test on an uncaught error in the app.
  async page({ page, locale }, runTest) {
    await i18n.changeLanguage(locale?.startsWith("tr") ? "tr" : "en");
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },

  async saveScreenshot({ page }, runTest, { project }) {
    await runTest(async (name) => {
      await page.screenshot({
        path: `screenshots/${project.name}/${name}.png`,
        animations: "disabled",
      });
    });
  },
});

export { expect };
