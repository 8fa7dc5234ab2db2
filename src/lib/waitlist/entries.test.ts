import {
  buildBooking,
  buildHallClosure,
  buildTables,
  buildWaitlistEntry,
  NOW,
} from "@test/records";

import { findEntryConflict, getWaitlist, listClientWaitlists, listWaitlists } from "./entries";

const booking = buildBooking({ clientId: "holder" });
const entry = buildWaitlistEntry({ clientId: "waiting" });

it("orders a slot's entries by creation time", () => {
  const laterEntry = buildWaitlistEntry({ createdAt: "2027-06-07T09:00:00Z" });
  const tables = buildTables({ waitlistEntries: [laterEntry, entry] });

  expect(getWaitlist(tables, entry, NOW).entries).toEqual([entry, laterEntry]);
});

it("hides the entry of the client who holds the slot", () => {
  const tables = buildTables({
    bookings: [buildBooking({ clientId: "waiting" })],
    waitlistEntries: [entry],
  });

  expect(listWaitlists(tables, NOW)).toEqual([]);
});

it("omits past slots", () => {
  const tables = buildTables({ waitlistEntries: [buildWaitlistEntry({ date: "2027-06-07" })] });

  expect(listWaitlists(tables, NOW)).toEqual([]);
});

it("lists a free slot before earlier closed and taken ones", () => {
  const tables = buildTables({
    bookings: [booking],
    hallClosures: [buildHallClosure()],
    waitlistEntries: ["2027-06-20", "2027-06-15", "2027-07-03"].map((date) =>
      buildWaitlistEntry({ date }),
    ),
  });

  const statuses = listWaitlists(tables, NOW).map(({ slotState }) => slotState.status);

  expect(statuses).toEqual(["free", "closed", "booked"]);
});

it("keeps only the client's own entry in their waitlists", () => {
  const tables = buildTables({ waitlistEntries: [entry, buildWaitlistEntry()] });

  expect(listClientWaitlists(tables, "waiting", NOW)).toMatchObject([{ entries: [entry] }]);
});

it.each([
  ["holder", "alreadyHolding"],
  ["waiting", "alreadyWaiting"],
  ["other", null],
])("the conflict of a new entry for clientId=%s is %s", (clientId, expectedConflict) => {
  const tables = buildTables({ bookings: [booking], waitlistEntries: [entry] });

  expect(findEntryConflict(getWaitlist(tables, entry, NOW), clientId)).toBe(expectedConflict);
});
