import type { Page } from "@playwright/test";

import { getButton, getField, openApp } from "../support/app";
import { createBooking, openBooking } from "../support/bookings";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import {
  createPricedBooking,
  fetchBookingMoney,
  PRICED_CLIENT_NAME,
  submitPayment,
} from "../support/payments";
import { dropNextResponse } from "../support/sync";

async function openPricedBooking(page: Page, role: "owner" | "staff") {
  const business = await createBusiness("empty");
  const bookingId = await createPricedBooking(business.owner);
  await openApp(page, business[role]);
  await openBooking(page, PRICED_CLIENT_NAME);
  return { ...business, bookingId };
}

test("check 6: the booking form's deposit counts as paid", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner, { clientName: "Derya Koç" });
  await openApp(page, owner);
  await openBooking(page, "Derya Koç");
  await getButton(page, "Edit").click();
  await getField(page, "Total").pressSequentially("100000");
  await getField(page, "Deposit received").pressSequentially("30000");

  await getButton(page, "Save booking").click();

  await expect(page.getByText("₺70,000", { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await createMemberApiClient(owner).GET("/payments")).data?.items)
    .toMatchObject([{ kind: "deposit", amount: 30_000_00 }]);
});

test("check 6: a payment of 80,000 against a balance of 70,000 is refused", async ({ page }) => {
  await openPricedBooking(page, "owner");

  await submitPayment(page, "80000");

  await expect(page.getByText("That is ₺10,000 more than the balance.")).toBeVisible();
});

test("check 6: a payment of 70,000 brings the balance to 0", async ({ page }) => {
  const { owner, bookingId } = await openPricedBooking(page, "owner");

  await submitPayment(page, "70000");

  await expect(page.getByText("Paid in full")).toBeVisible();
  await expect.poll(() => fetchBookingMoney(owner, bookingId)).toMatchObject({ balance: 0 });
});

test("digits typed in the middle of an amount stay in order", async ({ page }) => {
  await openPricedBooking(page, "owner");
  await getButton(page, "Add payment").click();
  const amountField = getField(page, "Amount");
  await amountField.pressSequentially("100");
  await amountField.press("ArrowLeft");
  await amountField.press("ArrowLeft");

  await page.keyboard.type("0234");

  await expect(amountField).toHaveValue("1,023,400");
});

test("a payment whose response was lost counts once", async ({ page }) => {
  const { owner, bookingId } = await openPricedBooking(page, "owner");
  await dropNextResponse(page, "/payments");
  // A pull would tell the device that the payment arrived, and it would not send it again.
  await page.route(`${API_URL}/sync*`, (route) => route.abort());
  const retryResponse = page.waitForResponse(`${API_URL}/payments`);

  await submitPayment(page, "20000");
  await retryResponse;
  await page.unroute(`${API_URL}/sync*`);

  await expect(page.getByRole("button", { name: "Instalment" })).not.toContainText("Pending");
  await expect(page.getByText("₺50,000", { exact: true })).toBeVisible();
  expect(await fetchBookingMoney(owner, bookingId)).toMatchObject({ paidAmount: 50_000_00 });
});

test("voiding a payment restores the balance", async ({ page }) => {
  const { owner, bookingId } = await openPricedBooking(page, "owner");
  await page.getByRole("button", { name: "Deposit" }).click();
  await getButton(page, "Void").click();
  await getField(page, "Reason").fill("Entered twice");

  await getButton(page, "Void entry").click();

  await expect(page.getByRole("button", { name: "Deposit" })).toContainText("Voided");
  await expect.poll(() => fetchBookingMoney(owner, bookingId)).toMatchObject({ paidAmount: 0 });
});

test("cancelling with a partial refund keeps the rest", async ({ page }) => {
  const { owner, bookingId } = await openPricedBooking(page, "owner");
  await getButton(page, "More actions").click();
  await getButton(page, "Cancel booking").click();
  await page.getByRole("radio", { name: "A part" }).click();
  await getField(page, "Refund amount").pressSequentially("20000");

  await getButton(page, "Cancel booking").click();

  await expect
    .poll(() => fetchBookingMoney(owner, bookingId))
    .toMatchObject({ paidAmount: 10_000_00, isRefundDecided: true });
});

test("check 7: staff see no amount and no amount field", async ({ page }) => {
  await openPricedBooking(page, "staff");

  await getButton(page, "Edit").click();

  await expect(getField(page, "Notes")).toBeVisible();
  await expect(getField(page, "Total")).toHaveCount(0);
  await expect(page.getByText("₺")).toHaveCount(0);
});

test("check 7: a direct fetch of payments returns nothing to staff", async () => {
  const { owner, staff } = await createBusiness("empty");
  await createPricedBooking(owner);

  const { data } = await createMemberApiClient(staff).GET("/payments");

  expect(data?.items).toEqual([]);
});

test("a staff phone's storage holds no amount", async ({ page }) => {
  await openApp(page, (await createBusiness("demo")).staff);

  const storedText = await page.evaluate(() => Object.values(localStorage).join());

  expect(storedText).toContain('"guestCount":400');
  expect(storedText).not.toMatch(/"\w*(amount|price|balance)\w*":/i);
});
