import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { getButton, getField, openApp } from "../support/app";
import {
  createBusiness,
  createMemberApiClient,
  listPushes,
  type Login,
  runJobs,
} from "../support/devServer";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import {
  createPackage,
  openBusinessProfile,
  openPackage,
  readSentLink,
  startOfferToNewClient,
  uploadLogo,
} from "../support/selling";
import { dropNextResponse } from "../support/sync";

const PACKAGE_NAMES = ["Altın Menü", "Gümüş Menü", "Kokteyl Menü"];

let owner: Login;

test.beforeEach(async ({ page }) => {
  ({ owner } = await createBusiness("empty"));
  for (const name of PACKAGE_NAMES) await createPackage(owner, name);
  await openApp(page, owner);
});

async function sendOfferToNewClient(page: Page) {
  await startOfferToNewClient(page);
  for (const name of PACKAGE_NAMES) await page.getByRole("checkbox", { name }).click();
  await getButton(page, "Send on WhatsApp").click();
}

test("check 9: the client's choice on the offer page shows in the app and notifies the owner", async ({
  page,
  browser,
}) => {
  await sendOfferToNewClient(page);
  const clientPage = await browser.newPage({ javaScriptEnabled: false });
  await clientPage.goto(await readSentLink(page));
  await expect(clientPage.getByRole("article")).toHaveCount(3);

  await getButton(clientPage, "I prefer this").nth(1).click();

  await expect(clientPage.getByRole("status")).toContainText("Your choice");
  await expect(page.getByRole("group", { name: "Gümüş Menü" })).toContainText(
    "The client’s choice",
  );
  await runJobs();
  await expect.poll(async () => JSON.stringify(await listPushes(owner))).toContain("Gümüş Menü");
  await clientPage.close();
});

test("the offer page has no accessibility violation", async ({ page }) => {
  await sendOfferToNewClient(page);
  await page.goto(await readSentLink(page));

  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(violations).toEqual([]);
});

test("a retry after a lost response creates one offer", async ({ page }) => {
  await dropNextResponse(page, "/offers");
  await sendOfferToNewClient(page);
  await expect(page.getByText("This needs a connection.")).toBeVisible();

  await getButton(page, "Send on WhatsApp").click();

  const link = await readSentLink(page);
  const { data } = await createMemberApiClient(owner).GET("/offers");
  expect(data?.items.map(({ token }) => `${API_URL}/o/${token}`)).toEqual([link]);
});

test("dragging a menu item saves the new order", async ({ page }) => {
  await openPackage(page, "Altın Menü");
  await getField(page, "New item").scrollIntoViewIfNeeded();
  const target = await getButton(page, "Reorder Baklava").boundingBox();
  if (!target) throw new Error("the last item's handle has no bounding box");

  await getButton(page, "Reorder Çorba").hover();
  await page.mouse.down();
  // The list ignores pointer events from the moment it has lifted the item.
  await expect(getField(page, "Item 1")).toHaveCSS("pointer-events", "none");
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();
  await expect(getField(page, "Item 3")).toHaveValue("Çorba");
  await getButton(page, "Save package").click();

  await expect
    .poll(async () => (await createMemberApiClient(owner).GET("/packages")).data?.items)
    .toContainEqual(expect.objectContaining({ items: ["Pilav", "Baklava", "Çorba"] }));
});

test("an uploaded logo shows on the card and on the offer page", async ({ page }) => {
  await openBusinessProfile(page);
  await uploadLogo(page);
  await getButton(page, "Back").click();
  await sendOfferToNewClient(page);

  const cardLogo = page.getByRole("group", { name: "Altın Menü" }).locator("img");
  await expect(cardLogo).not.toHaveJSProperty("naturalWidth", 0);
  await page.goto(await readSentLink(page));
  const pageLogo = page.getByRole("article", { name: "Altın Menü" }).locator("img");
  await expect(pageLogo).not.toHaveJSProperty("naturalWidth", 0);
});
