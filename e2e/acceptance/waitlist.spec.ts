import { getButton, getField, openApp, openFromMenu } from "../support/app";
import { createBooking, openBooking } from "../support/bookings";
import { startWaitlistEntry } from "../support/clients";
import { createBusiness, createMemberApiClient } from "../support/devServer";
import { expect, test } from "../support/fixtures";

test("a waitlisted client is booked after a cancellation", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  const apiClient = createMemberApiClient(owner);
  const { id, date, session } = await createBooking(owner);
  await openApp(page, owner);
  await openBooking(page, "İlknur Işık");
  await startWaitlistEntry(page, "Murat Kaya", "532 000 22 33");
  await getField(page, "Guests").fill("250");
  await getButton(page, "Add to waitlist").click();
  await getButton(page, "Back").click();
  await openFromMenu(page, "Waitlist");
  await apiClient.PATCH("/bookings/{id}", {
    params: { path: { id } },
    body: { status: "cancelled", previousStatus: "booked" },
  });

  await getButton(page, "Book Murat Kaya").click();
  await getButton(page, "Save booking").click();

  await expect
    .poll(async () => (await apiClient.GET("/bookings")).data?.items)
    .toContainEqual(expect.objectContaining({ date, session, guestCount: 250, status: "booked" }));
  expect((await apiClient.GET("/waitlist-entries")).data?.items).toEqual([]);
});
