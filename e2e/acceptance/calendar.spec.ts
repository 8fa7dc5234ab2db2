import { addDays } from "@/lib/dates";
import { formatDate } from "@/lib/formatting";
import { addMonths, getMonth, getYear } from "@/lib/months";

import { openApp } from "../support/app";
import { createBooking } from "../support/bookings";
import {
  expectSessionStatus,
  getDayCell,
  getMonthButton,
  openDay,
  showMonth,
} from "../support/calendar";
import { createBusiness } from "../support/devServer";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

test("a colleague's booking colours its session on the open Calendar", async ({ page, today }) => {
  const { owner, staff } = await createBusiness("empty");
  const date = addDays(today, 400);
  await openApp(page, owner);
  await showMonth(page, date);

  await createBooking(staff, { date, session: "evening" });

  await expectSessionStatus(page, date, "evening", "booked");
  const marker = getDayCell(page, date).getByTestId("evening-marker");
  await expect(marker).toHaveCSS("background-color", "rgb(2, 122, 58)");
});

test("swiping the grid to the left shows the next month", async ({ page, today }) => {
  await openApp(page, (await createBusiness("empty")).owner);
  const { y } = await getDayCell(page, today).evaluate((cell) => cell.getBoundingClientRect());
  const cdpSession = await page.context().newCDPSession(page);
  const sendTouch = (type: "touchStart" | "touchMove", x: number) =>
    cdpSession.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y: y + 20 }] });

  await sendTouch("touchStart", 320);
  for (const x of [290, 240, 180, 100]) await sendTouch("touchMove", x);
  await cdpSession.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  const nextMonth = addMonths(getMonth(today), 1);
  await expect(getMonthButton(page)).toHaveText(formatDate(nextMonth, "monthYear", "en"));
});

test("a holiday keeps its name after a restart without the server", async ({ page, today }) => {
  await openApp(page, (await createBusiness("empty")).owner);
  const republicDay = `${getYear(today)}-10-29`;
  await showMonth(page, republicDay);
  await expect(page.getByText("Republic Day")).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();
  await openDay(page, republicDay);

  await expect(page.getByRole("dialog").getByText("Republic Day")).toBeVisible();
});
