import { expect, type Page } from "@playwright/test";

import { describeDate, describeSession } from "@/app/panel/calendar/dayLabels";
import { getCurrentLanguage } from "@/i18n";
import type { HallSession } from "@/lib/api/types";
import type { SlotStatus } from "@/lib/availability/slots";
import { formatDate } from "@/lib/formatting";
import { getYear } from "@/lib/months";

import { getButton, getRadio, t } from "./app";

/** Returns the month of `date` in the open month picker. */
function getMonthOption(page: Page, date: string) {
  return getRadio(page, formatDate(date, "monthYear", getCurrentLanguage()));
}

export function getMonthButton(page: Page) {
  return getButton(page, new RegExp(`^${t("common.monthPicker.title")}: `));
}

/** Moves the Calendar to the month of `date`. */
export async function showMonth(page: Page, date: string) {
  const visibleYear = (await getMonthButton(page).innerText()).trim().slice(-4);
  const yearOffset = Number(getYear(date)) - Number(visibleYear);
  await getMonthButton(page).click();
  for (let index = 0; index < Math.abs(yearOffset); index++) {
    await getButton(
      page,
      t(yearOffset > 0 ? "common.monthPicker.nextYear" : "common.monthPicker.previousYear"),
    ).click();
  }
  await getMonthOption(page, date).click();
}

/** The cell must be in the visible month. Its name includes the `calendar.badge` texts that apply. */
export function getDayCell(page: Page, date: string) {
  return getButton(page, new RegExp(`^${describeDate(date)}, ${t("calendar.session.day")} `));
}

export async function expectSessionStatus(
  page: Page,
  date: string,
  session: HallSession,
  status: SlotStatus,
) {
  await expect(getDayCell(page, date)).toHaveAccessibleName(
    new RegExp(describeSession(session, status)),
  );
}

export async function openDay(page: Page, date: string) {
  await showMonth(page, date);
  await getDayCell(page, date).click();
}

/** Opens the Booking form from a free session of the Day sheet. */
export async function startBooking(
  page: Page,
  date: string,
  session: HallSession,
  action: "hold" | "book",
) {
  await openDay(page, date);
  await getButton(
    page,
    `${t(`calendar.day.${action}`)}: ${t(`common.session.${session}`)}`,
  ).click();
}
