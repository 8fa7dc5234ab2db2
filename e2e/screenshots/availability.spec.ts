import { randomUUID } from "node:crypto";

import { getButton, getField, getRadio, openApp, t } from "../support/app";
import { getFreeSlots, getPeriodButton } from "../support/availability";
import { createBooking, openBooking } from "../support/bookings";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";

test("find a date", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).owner);
  await getButton(page, t("navigation.FindDate")).click();
  await page.getByRole("checkbox").nth(5).click();
  await page.getByRole("checkbox").nth(6).click();
  await getField(page, t("availability.guests")).fill("120");
  await saveScreenshot("find-date");

  await getField(page, t("availability.guests")).fill("400");
  await getRadio(page, t("common.session.evening")).click();
  await saveScreenshot("find-date-evening");

  await getPeriodButton(page).click();
  await saveScreenshot("find-date-period");
  await getButton(page, t("availability.chooseRange")).click();
  await getField(page, t("availability.guests")).fill("5000");
  await expect(page.getByText(t("availability.tooManyGuestsTitle"))).toBeVisible();
  await saveScreenshot("find-date-no-results");
});

test("find a date in one hall and in twelve", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner);
  await openApp(page, owner);
  await getButton(page, t("navigation.FindDate")).click();
  await saveScreenshot("find-date-one-hall");

  for (let index = 1; index < 12; index++) {
    await createMemberApiClient(owner).POST("/halls", {
      body: { id: randomUUID(), name: `${index}. Kat Boğaziçi Balo Salonu`, capacity: index * 100 },
    });
  }
  await expect(page.getByText(/1–\d \S+ 12/)).toBeVisible();
  await getButton(page, t("availability.nextHalls")).click();
  await getFreeSlots(page).last().scrollIntoViewIfNeeded();
  await saveScreenshot("find-date-twelve-halls");
});

test("share free days", async ({ page, saveScreenshot }) => {
  await openApp(page, (await createBusiness("demo")).staff);
  await getButton(page, t("calendar.shareFreeDays")).click();
  await expect(getButton(page, t("availability.share.action"))).toBeVisible();
  await saveScreenshot("share-free-days");

  await getRadio(page, t("common.allHalls")).last().click();
  await getRadio(page, t("availability.share.custom")).click();
  await saveScreenshot("share-free-days-custom");
});

test("move a booking", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner, { clientName: "Elif Şahin" });
  await createMemberApiClient(owner).POST("/halls", {
    body: { id: randomUUID(), name: "Bahçe", capacity: 400 },
  });
  await openApp(page, owner);
  await openBooking(page, "Elif Şahin");
  await getButton(page, t("bookings.detail.move")).click();
  await expect(getFreeSlots(page).first()).toBeVisible();
  await saveScreenshot("move-booking");

  await getFreeSlots(page).first().click();
  await saveScreenshot("move-booking-confirmation");
});
