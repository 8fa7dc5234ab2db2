import { addDays } from "@/lib/dates";

import { getButton, getRadio, openApp, t } from "../support/app";
import {
  createBooking,
  fetchBookings,
  fillBookingForm,
  openBooking,
  runBookingMenuAction,
} from "../support/bookings";
import { expectSessionStatus, startBooking } from "../support/calendar";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";

const EVENT_DATE = `${new Date().getFullYear() + 1}-06-20`;

test("check 2: saving an option that expires in 3 days turns its half-cell amber", async ({
  page,
  today,
}) => {
  const { owner } = await createBusiness("empty");
  await openApp(page, owner);
  await startBooking(page, EVENT_DATE, "evening", "hold");
  await fillBookingForm(page, "Zeynep Aydın");

  await getButton(page, t("bookingForm.saveOption")).click();

  await expectSessionStatus(page, EVENT_DATE, "evening", "option");
  await expectSessionStatus(page, EVENT_DATE, "day", "free");
  await expect
    .poll(() => fetchBookings(owner))
    .toMatchObject([{ status: "option", optionExpiresAt: `${addDays(today, 3)}T20:59:00Z` }]);
});

test("check 3: booking a held slot is refused with a conflict message", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner, { date: EVENT_DATE, session: "evening", status: "option" });
  await openApp(page, owner);
  await startBooking(page, EVENT_DATE, "day", "book");
  await fillBookingForm(page, "Selin Çelik");
  await getRadio(page, t("common.session.evening")).click();

  await getButton(page, t("bookingForm.saveBooking")).click();

  await expect(page.getByText(t("errors.request.slot_conflict"))).toBeVisible();
  expect(await fetchBookings(owner)).toHaveLength(1);
});

test("check 12: a request for another business's booking is denied", async () => {
  const business = await createBusiness("empty");
  const otherBusiness = await createBusiness("empty");
  const { id } = await createBooking(otherBusiness.owner);

  const request = createMemberApiClient(business.owner).GET("/bookings/{id}", {
    params: { path: { id } },
  });

  await expect(request).rejects.toMatchObject({ failure: { status: 404, code: "not_found" } });
});

test("a staff member confirms an option", async ({ page }) => {
  const { staff } = await createBusiness("empty");
  await createBooking(staff, { clientName: "Zeynep Aydın", status: "option" });
  await openApp(page, staff);
  await openBooking(page, "Zeynep Aydın");

  await getButton(page, t("bookings.actions.confirm")).click();
  await getButton(page, t("bookings.confirm.submit")).click();

  await expect.poll(() => fetchBookings(staff)).toMatchObject([{ status: "booked" }]);
});

test("a cancelled booking whose slot was taken is reinstated in another session", async ({
  page,
}) => {
  const { owner } = await createBusiness("empty");
  const { id } = await createBooking(owner, { clientName: "Zeynep Aydın" });
  await openApp(page, owner);
  await openBooking(page, "Zeynep Aydın");
  await runBookingMenuAction(page, t("bookings.actions.cancel"));
  await getButton(page, t("bookings.actions.cancel")).click();
  await expect.poll(() => fetchBookings(owner)).toMatchObject([{ status: "cancelled" }]);
  await createBooking(owner, { clientName: "Selin Çelik" });
  // The waitlist appears once the device knows that the slot is taken.
  await expect(getButton(page, t("waitlist.add"))).toBeVisible();

  await getButton(page, t("bookings.actions.reinstate")).click();
  await getButton(page, t("bookings.reinstate.chooseSlot")).click();
  await getRadio(page, t("common.session.day")).click();
  await getButton(page, t("bookingForm.saveBooking")).click();

  await expect
    .poll(() => fetchBookings(owner))
    .toContainEqual(expect.objectContaining({ id, status: "booked", session: "day" }));
});
