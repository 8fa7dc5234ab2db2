import { getButton, openApp, t } from "../support/app";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";

for (const role of ["owner", "staff"] as const) {
  test(`side menu of the ${role}`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness("demo"))[role]);

    await getButton(page, t("common.openMenu")).click();

    await expect(page.getByRole("tab", { name: t("navigation.Calendar") })).toBeInViewport({
      ratio: 1,
    });
    await saveScreenshot(`menu-${role}`);
  });
}
