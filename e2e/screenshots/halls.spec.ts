import { addDays, getBusinessDate } from "@/lib/dates";

import { getButton, openApp, t } from "../support/app";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { openHallSetting, submitClosure } from "../support/halls";

for (const dataset of ["empty", "demo", "long-names"] as const) {
  test(`halls and closures of the ${dataset} dataset`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness(dataset)).owner);
    await openHallSetting(page, "halls");
    await saveScreenshot(`halls-${dataset}`);

    await getButton(page, t("common.back")).click();
    await getButton(page, t("settings.closures")).click();
    await saveScreenshot(`closures-${dataset}`);
  });
}

test("archiving a hall with bookings", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openHallSetting(page, "halls");
  await getButton(page, /^Kristal/).click();
  await page.getByRole("switch").click();
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  await saveScreenshot("halls-form-refused");
});

test("closing days with bookings", async ({ page, saveScreenshot }) => {
  const today = getBusinessDate(Date.now());
  await openApp(page, (await createBusiness("demo")).owner);
  await openHallSetting(page, "closures");
  await getButton(page, t("closures.add")).click();
  await saveScreenshot("closures-form");

  await submitClosure(page, today, addDays(today, 7));
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  await saveScreenshot("closures-form-refused");
});
