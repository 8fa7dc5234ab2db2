import { act, screen } from "@testing-library/react-native";

import * as bookingList from "@/lib/bookings/list";
import { flushUpdates, pressButton, pressControl } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";
import { buildBookingCreate } from "@test/sync/changes";

import { DrawerNavigator } from "./DrawerNavigator";

async function openDrawerScreen(name: string) {
  await pressButton("Open menu");
  await pressControl("tab", name);
  await flushUpdates();
}

async function saveWhileBookingsIsHidden() {
  const { syncEngine } = await renderScreen(DrawerNavigator);
  await openDrawerScreen("Bookings");
  await openDrawerScreen("Calendar");
  const searchBookings = jest.spyOn(bookingList, "searchBookings").mockClear();
  await act(() => syncEngine.enqueueChanges([buildBookingCreate()]));
  return searchBookings;
}

it("does not rebuild a hidden screen's list after a save", async () => {
  const searchBookings = await saveWhileBookingsIsHidden();

  expect(searchBookings).not.toHaveBeenCalled();
});

it("shows a save that was made while the screen was hidden", async () => {
  await saveWhileBookingsIsHidden();

  await openDrawerScreen("Bookings");

  expect(screen.getByText("İlknur Işık")).toBeOnTheScreen();
});
