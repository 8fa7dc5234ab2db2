import { getButton, openApp, openFromMenu } from "../support/app";
import { createBooking } from "../support/bookings";
import { openClient } from "../support/clients";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";

test("an erased client's booking stays without their name", async ({ page }) => {
  const { owner } = await createBusiness("empty");
  await createBooking(owner);
  await openApp(page, owner);
  await openClient(page, "İlknur Işık");

  await getButton(page, /Erase personal data/).click();
  await getButton(page, "Erase for good").click();

  await expect(page.getByRole("heading", { name: "No clients yet" })).toBeVisible();
  await openFromMenu(page, "Bookings");
  await expect(getButton(page, /Erased client/)).toBeVisible();
});
