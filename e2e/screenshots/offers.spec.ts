import type { Page } from "@playwright/test";

import type { OfferStatus } from "@/lib/offers/offers";

import { getButton, openApp, openFromMenu, t } from "../support/app";
import { createBusiness, type Dataset } from "../support/devServer";
import { expect, test } from "../support/fixtures";

async function openOffers(page: Page, dataset: Dataset) {
  await openApp(page, (await createBusiness(dataset)).owner);
  await openFromMenu(page, "Offers");
  await expect(getButton(page, t("offers.send.title"))).toBeVisible();
}

async function openOffer(page: Page, status: OfferStatus) {
  await page
    .getByRole("button", { name: t(`offers.status.${status}`) })
    .first()
    .click();
  await expect(getButton(page, t("common.moreActions"))).toBeVisible();
}

test("offers", async ({ page, saveScreenshot }) => {
  await openOffers(page, "demo");
  await saveScreenshot("offers");
  for (const status of ["sent", "expired", "revoked", "chosen"] as const) {
    await page.getByRole("radio", { name: t(`offers.status.${status}`) }).click();
    await openOffer(page, status);
    await saveScreenshot(`offer-${status}`);
    await getButton(page, t("common.back")).click();
  }
  await openOffer(page, "chosen");
  await page.getByRole("group", { name: "Gümüş Menü" }).scrollIntoViewIfNeeded();
  await saveScreenshot("offer-chosen-card");
  await getButton(page, t("offers.apply.title")).click();
  await expect(getButton(page, t("offers.apply.confirm"))).toBeInViewport();
  await saveScreenshot("offer-apply");
});

test("send offer", async ({ page, context, saveScreenshot }) => {
  await openOffers(page, "demo");
  await getButton(page, t("offers.send.title")).click();
  await getButton(page, t("offers.send.message")).click();
  await expect(page.getByRole("alert").first()).toBeVisible();
  await saveScreenshot("send-offer-errors");
  await getButton(page, t("common.close")).click();
  await openOffer(page, "expired");
  await getButton(page, t("offers.detail.renew")).click();
  await saveScreenshot("send-offer");
  await context.setOffline(true);
  await expect(page.getByText(t("offers.send.offline"))).toBeVisible();
  await saveScreenshot("send-offer-offline");
});

test("no offers", async ({ page, saveScreenshot }) => {
  await openOffers(page, "empty");
  await saveScreenshot("offers-empty");
  await getButton(page, t("offers.send.title")).click();
  await saveScreenshot("send-offer-no-packages");
});

test("offers with long names", async ({ page, saveScreenshot }) => {
  await openOffers(page, "long-names");
  await saveScreenshot("offers-long-names");
  await openOffer(page, "chosen");
  await saveScreenshot("offer-long-names");
});
