import { buildBooking, buildTables, CLIENT_ID, NOW, TODAY } from "@test/records";

import { getClientBookings } from "./clientBookings";

const { bookings } = buildTables({
  bookings: [
    buildBooking({ id: "july", date: "2027-07-03" }),
    buildBooking({ id: "today", date: TODAY }),
    buildBooking({ id: "april", date: "2027-04-03", status: "completed" }),
    buildBooking({ id: "may", date: "2027-05-01", status: "completed" }),
    buildBooking({ id: "expired", status: "option", optionExpiresAt: "2027-06-07T20:59:00Z" }),
    buildBooking({ id: "other", clientId: "other" }),
  ],
});

it.each([
  ["upcoming", ["today", "july"]],
  ["past", ["may", "april"]],
  ["cancelled", ["expired"]],
] as const)("lists the %s bookings as %j", (listName, expectedIds) => {
  const clientBookings = getClientBookings(bookings, CLIENT_ID, { now: NOW, today: TODAY });

  expect(clientBookings[listName].map(({ id }) => id)).toEqual(expectedIds);
});
