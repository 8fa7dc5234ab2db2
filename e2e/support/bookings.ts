import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import type { Schemas } from "@/lib/api/types";
import { addDays, getBusinessDate } from "@/lib/dates";

import { openFromMenu, t } from "./app";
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

/** Opens the first booking of `clientName` from any screen that has the menu button. */
export async function openBooking(page: Page, clientName: string) {
  await openFromMenu(page, "Bookings");
  await page.getByRole("searchbox").fill(clientName);
  await page.getByRole("button", { name: clientName }).first().click();
  await expect(page.getByRole("button", { name: t("common.moreActions") })).toBeVisible();
}
