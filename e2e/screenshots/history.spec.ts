import { addDays } from "@/lib/dates";

import { openApp, t } from "../support/app";
import { createBooking } from "../support/bookings";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { openHistory } from "../support/history";

test("history with payments, offline and online", async ({ page, context, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await context.setOffline(true);
  await openHistory(page, "Murat Kaya");
  await expect(page.getByRole("heading", { name: t("errors.offlineTitle") })).toBeVisible();
  await saveScreenshot("history-offline");

  await context.setOffline(false);
  await expect(page.getByText(t("history.action.payment_voided"))).toBeVisible();
  await saveScreenshot("history-owner");
});

test("history of a moved booking for staff", async ({ page, saveScreenshot }) => {
  const { owner, staff } = await createBusiness("long-names");
  const { id, hallId, date } = await createBooking(owner);
  await createMemberApiClient(owner).PATCH("/bookings/{id}", {
    params: { path: { id } },
    body: { hallId, date: addDays(date, 7), session: "day" },
  });
  await openApp(page, staff);
  await openHistory(page, "İlknur Işık");
  await expect(page.getByText(t("history.action.moved"))).toBeVisible();
  await saveScreenshot("history-staff");
});
