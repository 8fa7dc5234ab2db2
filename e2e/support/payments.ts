import type { Page } from "@playwright/test";

import { getBusinessDate } from "@/lib/dates";

import { getButton, getField, t } from "./app";
import { createBooking } from "./bookings";
import { createMemberApiClient, type Login } from "./devServer";

export const PRICED_CLIENT_NAME = "Selin Çelik";

/** Creates a booking with a total of ₺100,000 and a deposit of ₺30,000, and returns its id. */
export async function createPricedBooking(owner: Login) {
  const { id } = await createBooking(owner, { clientName: PRICED_CLIENT_NAME });
  await createMemberApiClient(owner).PATCH("/bookings/{id}/money", {
    params: { path: { id } },
    body: { totalAmount: 100_000_00 },
  });
  await createDeposit(owner, id, 30_000_00);
  return id;
}

export async function createDeposit(owner: Login, bookingId: string, amount: number) {
  const paidAt = getBusinessDate(Date.now());
  await createMemberApiClient(owner).POST("/payments", {
    body: { bookingId, amount, paidAt, kind: "deposit", method: "cash" },
  });
}

export async function fetchBookingMoney(owner: Login, id: string) {
  const apiClient = createMemberApiClient(owner);
  return (await apiClient.GET("/bookings/{id}/money", { params: { path: { id } } })).data;
}

/** Enters a payment from a booking's detail. */
export async function submitPayment(page: Page, amountKeys: string) {
  await getButton(page, t("payments.addPayment")).click();
  await getField(page, t("payments.amount")).pressSequentially(amountKeys);
  await getButton(page, t("payments.form.payment.save")).click();
}
