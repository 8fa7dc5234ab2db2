import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/createFakeServices";
import { pressButton } from "@test/interactions";
import { BOOKING_ID, buildBooking, buildBookingMoney, TODAY } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { CalendarReminders } from "./CalendarReminders";

const RECORDS = {
  bookings: [buildBooking({ date: "2027-06-09" })],
  bookingMoney: [buildBookingMoney({ nextDueDate: TODAY })],
};

it("takes no space before a lead time has begun", async () => {
  await renderScreen(CalendarReminders, { records: { bookings: [buildBooking()] } });

  expect(screen.queryByRole("button")).toBeNull();
});

it("is one line when the phone can notify", async () => {
  await renderScreen(CalendarReminders, { records: RECORDS });

  expect(screen.getByRole("button")).toHaveTextContent(/1 payment · 1 event/);
});

it("lists the reminders when notifications are denied", async () => {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue("denied");

  await renderScreen(CalendarReminders, { services, records: RECORDS });

  expect(await screen.findByRole("button", { name: /Wedding tomorrow/ })).toBeOnTheScreen();
});

it("opens a reminder's booking", async () => {
  const { getOpenedRoute } = await renderScreen(CalendarReminders, { records: RECORDS });
  await pressButton(/2 reminders/);

  await pressButton(/Payment due today/);

  expect(getOpenedRoute()).toMatchObject({
    name: "BookingDetail",
    params: { bookingId: BOOKING_ID },
  });
});
