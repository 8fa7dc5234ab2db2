import type { Page } from "@playwright/test";

import { getButton, getField, getRadio, openApp, openFromMenu, t } from "../support/app";
import { openBooking } from "../support/bookings";
import { createBusiness, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import {
  createDeposit,
  createPricedBooking,
  PRICED_CLIENT_NAME,
  submitPayment,
} from "../support/payments";

async function openDemoBooking(page: Page, clientName: string) {
  await openApp(page, (await createBusiness("demo")).owner);
  await openBooking(page, clientName);
}

for (const dataset of ["demo", "long-names", "empty"] as const) {
  test(`payments of the ${dataset} business`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness(dataset)).owner);
    await openFromMenu(page, "Payments");
    await expect(page.getByRole("tab", { name: t("navigation.Payments") })).not.toBeInViewport();
    await saveScreenshot(`payments-${dataset}`);

    for (const listName of ["due", "unpriced"] as const) {
      const name = new RegExp(`^${t(`payments.overview.lists.${listName}`)}`);
      const chip = page.getByRole("radio", { name });
      await chip.click();
      await chip.evaluate((element) => element.scrollIntoView());
      await saveScreenshot(`payments-${dataset}-${listName}`);
    }
  });
}

for (const [dataset, clientName] of [
  ["demo", "Selin Çelik"],
  ["long-names", "Abdurrahman"],
] as const) {
  test(`payment form of the ${dataset} business`, async ({ page, saveScreenshot }) => {
    await openApp(page, (await createBusiness(dataset)).owner);
    await openBooking(page, clientName);
    await getButton(page, t("payments.price.edit")).scrollIntoViewIfNeeded();
    await saveScreenshot(`balance-${dataset}`);

    await getButton(page, t("payments.addPayment")).click();
    await getField(page, t("payments.amount")).fill("160000");
    await saveScreenshot(`payment-form-${dataset}`);
    await getButton(page, t("payments.form.payment.fillAmount")).click();
    await saveScreenshot(`payment-form-${dataset}-full`);
  });
}

test("offline payment and its correction", async ({ page, context, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  const bookingId = await createPricedBooking(owner);
  await openApp(page, owner);
  await openBooking(page, PRICED_CLIENT_NAME);
  await context.setOffline(true);
  await submitPayment(page, "70000");
  await expect(page.getByText(t("payments.paidInFull"))).toBeVisible();
  await saveScreenshot("balance-pending");

  await page.getByRole("button", { name: t("payments.kind.final") }).click();
  await saveScreenshot("payment-detail-pending");

  await getButton(page, t("common.close")).click();
  await createDeposit(owner, bookingId, 20_000_00);
  await context.setOffline(false);
  await page.getByRole("button", { name: t("bookings.detail.failedChange") }).click();
  await page.getByRole("button", { name: t("sync.pending.correct") }).click();
  await expect(getField(page, t("payments.amount"))).toBeVisible();
  await saveScreenshot("payment-form-rejected");
});

test("payment detail and void", async ({ page, saveScreenshot }) => {
  await openDemoBooking(page, "Murat Kaya");
  await getButton(page, t("payments.price.edit")).scrollIntoViewIfNeeded();
  await saveScreenshot("balance-voided");

  await page.getByRole("button", { name: t("payments.detail.voided") }).click();
  await saveScreenshot("payment-detail-voided");
  await getButton(page, t("common.close")).click();
  await page.getByRole("button", { name: t("payments.method.cash") }).click();
  await saveScreenshot("payment-detail");
  await getButton(page, t("payments.void.action")).click();
  await expect(getField(page, t("payments.void.reason"))).toBeVisible();
  await saveScreenshot("payment-void");
});

test("setting a price", async ({ page, saveScreenshot }) => {
  await openDemoBooking(page, "Elif Şahin");
  await saveScreenshot("balance-unpriced");

  await getButton(page, t("payments.price.set")).click();
  await getField(page, t("payments.total")).fill("81000");
  await getField(page, t("payments.price.deposit")).fill("20000");
  await saveScreenshot("price-new");
});

test("editing a price", async ({ page, saveScreenshot }) => {
  await openDemoBooking(page, "Selin Çelik");
  await getButton(page, t("payments.price.edit")).click();
  await getField(page, t("payments.total")).fill("200000");
  await getButton(page, t("payments.price.save")).click();
  await saveScreenshot("price-below-paid");
});

test("cancelling with a refund", async ({ page, saveScreenshot }) => {
  await openDemoBooking(page, "Selin Çelik");
  await getButton(page, t("common.moreActions")).click();
  await getButton(page, t("bookings.actions.cancel")).click();
  await getRadio(page, t("payments.refund.choice.part")).click();
  await getField(page, t("payments.refund.amount")).fill("150000");
  await saveScreenshot("cancel-refund");

  await getButton(page, t("bookings.actions.cancel")).click();
  await getButton(page, t("payments.form.refund.title")).scrollIntoViewIfNeeded();
  await saveScreenshot("balance-refunded");
});

test("money held on a cancelled booking", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await openFromMenu(page, "Payments");
  await page.getByRole("button", { name: t("payments.refund.undecided") }).click();
  await getButton(page, t("payments.refund.refundAction")).scrollIntoViewIfNeeded();
  await saveScreenshot("balance-held");

  await getButton(page, t("payments.refund.refundAction")).click();
  await getField(page, t("payments.amount")).fill("25000");
  await saveScreenshot("refund-form");
});

test("balance of a read-only business", async ({ page, saveScreenshot }) => {
  const business = await createBusiness("demo");
  await setTrial(business, { status: "expired" });
  await openApp(page, business.owner);
  await openBooking(page, "Hakan Demir");
  await saveScreenshot("balance-read-only");
});
