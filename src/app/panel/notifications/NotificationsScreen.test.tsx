import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildNotification,
  buildOffer,
  buildWaitlistEntry,
  HALL_ID,
  PACKAGE_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { NotificationsScreen } from "./NotificationsScreen";

const OFFER = buildOffer({ chosenPackageId: PACKAGE_ID });
const WAITLIST_ENTRY = buildWaitlistEntry();
const SUBJECTS = { bookings: [buildBooking()], offers: [OFFER], waitlistEntries: [WAITLIST_ENTRY] };
const BOOKING_ROUTE = { name: "BookingDetail", params: { bookingId: BOOKING_ID } };

it.each([
  {
    fields: { kind: "option_expiring", optionExpiresAt: "2027-06-09T20:59:00Z" },
    text: /Held until 9 Jun, 23:59/,
    expectedRoute: BOOKING_ROUTE,
  },
  {
    fields: { kind: "option_expired" },
    text: /An option has expired/,
    expectedRoute: BOOKING_ROUTE,
  },
  {
    fields: { kind: "offer_chosen", offerId: OFFER.id },
    text: /Altın Menü/,
    expectedRoute: { name: "OfferDetail", params: { offerId: OFFER.id } },
  },
  {
    fields: { kind: "waitlist_slot_freed", waitlistEntryId: WAITLIST_ENTRY.id },
    text: /20 Jun 2027 · Evening · Kristal/,
    expectedRoute: { name: "Day", params: { date: "2027-06-20", hallId: HALL_ID } },
  },
] as const)("opens the record of $fields.kind", async ({ fields, text, expectedRoute }) => {
  const records = { ...SUBJECTS, notifications: [buildNotification(fields)] };
  const { getOpenedRoute } = await renderScreen(NotificationsScreen, { records });

  await pressButton(text);

  expect(getOpenedRoute()).toMatchObject(expectedRoute);
});

it("says that a notification's record is gone", async () => {
  await renderScreen(NotificationsScreen, { records: { notifications: [buildNotification()] } });

  expect(screen.getByText("This record has since been removed.")).toBeOnTheScreen();
});

it("queues one change for all unread notifications, and still labels them as new", async () => {
  const records = { ...SUBJECTS, notifications: [buildNotification(), buildNotification()] };

  const { getQueue } = await renderScreen(NotificationsScreen, { records });

  expect(getQueue()).toMatchObject([{ entity: "notifications", payload: { isRead: true } }]);
  expect(screen.getAllByText("New")).toHaveLength(2);
});

it("explains an empty list", async () => {
  await renderScreen(NotificationsScreen);

  expect(screen.getByRole("heading", { name: "No notifications yet" })).toBeOnTheScreen();
});
