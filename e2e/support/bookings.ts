import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { readBody } from "@/lib/api/apiClient";
import type { Schemas } from "@/lib/api/types";
import type { BookingFilter } from "@/lib/bookings/list";
import { addDays, getBusinessDate } from "@/lib/dates";

import { getButton, getField, openFromMenu, t } from "./app";
import { createMemberApiClient, type Login } from "./devServer";

interface BookingFields extends Partial<Schemas["BookingCreate"]> {
  clientName?: string;
}

/** Creates a client and their booking through the API: by default a wedding in 30 days. */
export async function createBooking(
  login: Login,
  { clientName = "İlknur Işık", ...fields }: BookingFields = {},
) {
  const apiClient = createMemberApiClient(login);
  const clientId = randomUUID();
  await apiClient.POST("/clients", {
    body: { id: clientId, name: clientName, phone: "+905420001122" },
  });
  const hall = (await apiClient.GET("/halls")).data?.items[0];
  if (!hall) throw new Error(`the business of memberId=${login.memberId} has no hall`);

  const body = {
    id: randomUUID(),
    hallId: hall.id,
    clientId,
    date: addDays(getBusinessDate(Date.now()), 30),
    session: "evening",
    eventType: "wedding",
    guestCount: 100,
    status: "booked",
    ...fields,
  } satisfies Schemas["BookingCreate"];
  await apiClient.POST("/bookings", { body });
  return body;
}

export async function fetchBookings(login: Login) {
  return (await readBody(createMemberApiClient(login).GET("/bookings"))).items;
}

/** Opens the first booking of `clientName` from any screen that has the menu button. */
export async function openBooking(page: Page, clientName: string) {
  await openFromMenu(page, "Bookings");
  await page.getByRole("searchbox").fill(clientName);
  await page.getByRole("button", { name: clientName }).first().click();
  await expect(getButton(page, t("common.moreActions"))).toBeVisible();
}

/** Fills the fields of the open Booking form that have no default. */
export async function fillBookingForm(page: Page, clientName: string) {
  await getField(page, t("clients.name")).fill(clientName);
  await getField(page, t("clients.phone")).fill("0532 000 22 33");
  await getField(page, t("bookingForm.guestCount")).fill("400");
}

export async function runBookingMenuAction(page: Page, name: string) {
  await getButton(page, t("common.moreActions")).click();
  await getButton(page, name).click();
}

/** Opens the first booking under `filter` in the Bookings list. */
export async function openFirstBooking(page: Page, filter: BookingFilter) {
  await page.getByRole("radio", { name: t(`bookings.list.filter.${filter}`) }).click();
  await page.getByRole("button", { name: " · " }).first().click();
  await expect(getButton(page, t("common.moreActions"))).toBeVisible();
}
