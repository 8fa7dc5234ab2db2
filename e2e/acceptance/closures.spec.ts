import { addDays, getBusinessDate } from "@/lib/dates";

import { getButton, openApp } from "../support/app";
import { createBooking } from "../support/bookings";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { openHallSetting, submitClosure } from "../support/halls";

test("a closure over a booking is refused and lists it", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  const { date } = await createBooking(owner);
  await openApp(page, owner);
  await openHallSetting(page, "closures");
  await getButton(page, "Close days").click();

  await submitClosure(page, addDays(date, -1), addDays(date, 1));

  await expect(page.getByRole("alert")).toContainText("1 booking is in the way");
  await expect(getButton(page, /İlknur Işık/)).toBeVisible();
});

test("a closure of free days reaches the server", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  const date = addDays(getBusinessDate(Date.now()), 10);
  await openApp(page, owner);
  await openHallSetting(page, "closures");
  await getButton(page, "Close days").click();

  await submitClosure(page, date, date);

  await expect
    .poll(async () => (await createMemberApiClient(owner).GET("/hall-closures")).data?.items)
    .toMatchObject([{ hallId: null, dateFrom: date, dateTo: date, reason: "Repairs" }]);
});
