import { openApp } from "../support/app";
import { createBooking } from "../support/bookings";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { openHistory } from "../support/history";

const MOVE_LABEL = "Session: changed from Evening to Daytime";

async function createBusinessWithMovedBooking() {
  const business = await createBusiness("empty");
  const apiClient = createMemberApiClient(business.owner);
  const { id, hallId, date } = await createBooking(business.owner);
  const params = { path: { id } };
  await apiClient.PATCH("/bookings/{id}/money", { params, body: { totalAmount: 100_000_00 } });
  await apiClient.PATCH("/bookings/{id}", { params, body: { hallId, date, session: "day" } });
  return business;
}

test("history shows the owner a move and the price", async ({ page }) => {
  await openApp(page, (await createBusinessWithMovedBooking()).owner);

  await openHistory(page, "İlknur Işık");

  await expect(page.getByLabel(MOVE_LABEL)).toBeVisible();
  await expect(page.getByLabel("Total: ₺100,000")).toBeVisible();
});

test("history shows staff a move and no money", async ({ page }) => {
  await openApp(page, (await createBusinessWithMovedBooking()).staff);

  await openHistory(page, "İlknur Işık");

  await expect(page.getByLabel(MOVE_LABEL)).toBeVisible();
  await expect(page.getByText("₺")).toHaveCount(0);
});
