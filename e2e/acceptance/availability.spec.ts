import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { addDays } from "@/lib/dates";

import { getButton, getField, getRadio, openApp, t } from "../support/app";
import { getFreeSlots, getPeriodButton } from "../support/availability";
import { createBooking, fetchBookings, openBooking } from "../support/bookings";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";

/** Returns a function that reads how many taps the page has received since this call. */
async function startCountingTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

test("check 10: with 5 free sessions in the next 90 days, the shared list has 5 lines", async ({
  page,
  today,
}) => {
  const { owner } = await createBusiness("empty");
  await createMemberApiClient(owner).POST("/hall-closures", {
    body: {
      id: randomUUID(),
      hallId: null,
      dateFrom: today,
      dateTo: addDays(today, 86),
      sessions: ["day", "evening"],
      reason: "Repairs",
    },
  });
  await createBooking(owner, { date: addDays(today, 88) });
  await openApp(page, owner);

  await getButton(page, t("calendar.shareFreeDays")).click();
  await getButton(page, t("availability.share.action")).click();

  const [sharedText] = await page.evaluate(() => window.telliPreview.sharing.texts);
  const expectedLine = expect.stringMatching(/^\d+ \w{3} \w{3} – (daytime|evening)$/);
  expect(sharedText?.split("\n")).toEqual(Array.from({ length: 5 }, () => expectedLine));
});

test("a Saturday evening in July for 400 is held within 8 taps of the Calendar", async ({
  page,
  today,
}) => {
  // In the last days of July, the month may have no Saturday left.
  const isEndOfJuly = today.slice(5) > "07-25" && today.slice(5) < "08";
  const month = isEndOfJuly ? { name: "August", number: "08" } : { name: "July", number: "07" };
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);
  const readTapCount = await startCountingTaps(page);

  await getButton(page, t("navigation.FindDate")).click();
  await getPeriodButton(page).click();
  await page.getByRole("radio", { name: month.name }).click();
  await page.getByRole("checkbox", { name: "Saturday" }).click();
  await getRadio(page, "Evening").click();
  await getField(page, t("availability.guests")).fill("400");
  await getButton(page, /^Saturday .* evening free$/)
    .first()
    .click();
  await getField(page, t("clients.name")).fill("Zeynep Aydın");
  await getField(page, t("clients.phone")).fill("0542 000 11 22");
  await getButton(page, t("bookingForm.saveOption")).click();

  await expect
    .poll(() => fetchBookings(owner))
    .toMatchObject([
      {
        status: "option",
        session: "evening",
        guestCount: 400,
        date: expect.stringContaining(`-${month.number}-`),
      },
    ]);
  expect(await readTapCount()).toBeLessThanOrEqual(8);
});

test("a moved booking has its new date on the server", async ({ page, today }) => {
  const { owner } = await createBusiness("empty");
  const { date } = await createBooking(owner, {
    date: addDays(today, 60),
    clientName: "Elif Şahin",
  });
  await openApp(page, owner);
  await openBooking(page, "Elif Şahin");
  await getButton(page, t("bookings.detail.move")).click();

  await getFreeSlots(page).first().click();
  await getButton(page, t("availability.move.confirm")).click();

  await expect
    .poll(() => fetchBookings(owner))
    .toMatchObject([{ date: `${date.slice(0, 7)}-01`, session: "day" }]);
});
