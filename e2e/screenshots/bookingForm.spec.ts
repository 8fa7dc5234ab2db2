import { addDays, getBusinessDate } from "@/lib/dates";

import { getButton, getField, getRadio, openApp, openFromMenu, pickDate, t } from "../support/app";
import { createBooking, fillBookingForm, openFirstBooking } from "../support/bookings";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";

const FREE_DATE = addDays(getBusinessDate(Date.now()), 1_000);

test("new booking of the owner", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await getButton(page, t("calendar.newBooking")).click();
  await getButton(page, t("bookingForm.saveBooking")).click();
  await expect(page.getByText(t("errors.field.required")).first()).toBeVisible();
  await saveScreenshot("booking-form-errors");

  await fillBookingForm(page, "Nazlı Erdem");
  await pickDate(page, t("bookingForm.date"), FREE_DATE);
  await page.getByRole("combobox", { name: t("bookingForm.package") }).selectOption({ index: 1 });
  await saveScreenshot("booking-form");

  await getField(page, t("payments.price.deposit")).fill("80000");
  await getField(page, t("common.notes")).click();
  await saveScreenshot("booking-form-price");
});

test("staff option on a taken slot", async ({ page, saveScreenshot }) => {
  const { staff } = await createBusiness("demo");
  const { hallId } = await createBooking(staff, { date: FREE_DATE });
  await openApp(page, staff);
  await getButton(page, t("calendar.newBooking")).click();
  await fillBookingForm(page, "Nazlı Erdem");
  await getRadio(page, t("common.bookingStatus.option")).click();
  await saveScreenshot("booking-form-staff");

  await page.getByRole("combobox", { name: t("bookingForm.hall") }).selectOption(hallId);
  await pickDate(page, t("bookingForm.date"), FREE_DATE);
  await getButton(page, t("bookingForm.saveOption")).click();
  await expect(page.getByText(t("errors.request.slot_conflict"))).toBeInViewport();
  await saveScreenshot("booking-form-conflict");
});

test("editing a booking with long names", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("long-names")).owner);
  await openFromMenu(page, "Bookings");
  await openFirstBooking(page, "booked");
  await getButton(page, t("bookings.actions.edit")).click();
  await expect(getButton(page, t("bookingForm.saveBooking"))).toBeVisible();
  await saveScreenshot("booking-form-long-names");
});

test("correcting a booking that lost its slot offline", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);
  await getButton(page, t("calendar.newBooking")).click();
  await fillBookingForm(page, "Nazlı Erdem");
  await pickDate(page, t("bookingForm.date"), FREE_DATE);
  await page.context().setOffline(true);
  await getButton(page, t("bookingForm.saveBooking")).click();
  await expect(getButton(page, t("calendar.newBooking"))).toBeVisible();
  await createBooking(owner, { date: FREE_DATE });
  await page.context().setOffline(false);

  await page.getByRole("button", { name: t("sync.condition.rejected", { count: 1 }) }).click();
  await page.getByRole("button", { name: t("sync.pending.correct") }).click();
  await expect(page.getByText(t("bookingForm.conflict.booked"))).toBeVisible();
  await saveScreenshot("booking-form-correction");
});
