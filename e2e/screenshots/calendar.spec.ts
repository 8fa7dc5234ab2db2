import type { Page } from "@playwright/test";

import { describeSession } from "@/app/panel/calendar/dayLabels";
import { readBody } from "@/lib/api/apiClient";
import { getBusinessDate } from "@/lib/dates";
import { getYear } from "@/lib/months";

import { getButton, getField, getRadio, openApp, t } from "../support/app";
import {
  expectSessionStatus,
  getDayCell,
  getMonthButton,
  openDay,
  showMonth,
  startBooking,
} from "../support/calendar";
import { createBusiness, createMemberApiClient, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";

const today = getBusinessDate(Date.now());

async function openBookedDay(page: Page) {
  await page
    .getByRole("button", { name: describeSession("evening", "booked") })
    .last()
    .click();
  await expect(page.getByRole("dialog")).toBeVisible();
}

function closeSheet(page: Page) {
  return getButton(page, t("common.close")).click();
}

test("calendar of the owner", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await saveScreenshot("calendar");
  await openBookedDay(page);
  await saveScreenshot("day");
  await closeSheet(page);

  await getRadio(page, t("common.allHalls")).click();
  await saveScreenshot("calendar-all-halls");
  await getDayCell(page, today).click();
  await saveScreenshot("day-all-halls");
  await closeSheet(page);

  await getMonthButton(page).click();
  await saveScreenshot("calendar-month-picker");
  await closeSheet(page);

  await page.context().setOffline(true);
  await getButton(page, t("calendar.comingUp.showAll")).scrollIntoViewIfNeeded();
  await saveScreenshot("calendar-coming-up-offline");
});

test("closures and holidays", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  const april = `${Number(getYear(today)) + 1}-04`;
  await createMemberApiClient(owner).POST("/hall-closures", {
    body: {
      id: crypto.randomUUID(),
      hallId: null,
      dateFrom: `${april}-18`,
      dateTo: `${april}-23`,
      sessions: ["day"],
      reason: "Tadilat",
    },
  });
  await openApp(page, owner);
  await showMonth(page, `${getYear(today)}-09`);
  await saveScreenshot("calendar-empty");

  await showMonth(page, april);
  await saveScreenshot("calendar-closed");
  await getDayCell(page, `${april}-23`).click();
  await saveScreenshot("day-closed");
});

test("calendar of staff, with long names", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("long-names")).staff);
  await saveScreenshot("calendar-long-names");
  await openBookedDay(page);
  await saveScreenshot("day-long-names");
});

test("calendar after the trial", async ({ page, saveScreenshot }) => {
  const business = await createBusiness("empty");
  await setTrial(business, { status: "expired" });
  await openApp(page, business.owner);
  await saveScreenshot("calendar-read-only");
  await openDay(page, today);
  await saveScreenshot("day-read-only");
});

test("calendar without a hall", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  const apiClient = createMemberApiClient(owner);
  for (const { id } of (await readBody(apiClient.GET("/halls"))).items) {
    await apiClient.PATCH("/halls/{id}", { params: { path: { id } }, body: { archived: true } });
  }
  await openApp(page, owner);
  await expect(page.getByText(t("calendar.noHall.title"))).toBeVisible();
  await saveScreenshot("calendar-no-hall");
});

test("an option that waits to sync", async ({ page, saveScreenshot }) => {
  const date = `${Number(getYear(today)) + 1}-07-15`;
  await openApp(page, (await createBusiness("empty")).owner);
  await startBooking(page, date, "evening", "hold");
  await page.context().setOffline(true);
  await getField(page, t("clients.name")).fill("Çağrı Şen");
  await getField(page, t("clients.phone")).fill("0542 000 11 22");
  await getField(page, t("bookingForm.guestCount")).fill("350");
  await getButton(page, t("bookingForm.saveOption")).click();

  await expectSessionStatus(page, date, "evening", "option");
  await saveScreenshot("calendar-pending");
  await getDayCell(page, date).click();
  await saveScreenshot("day-pending");
});
