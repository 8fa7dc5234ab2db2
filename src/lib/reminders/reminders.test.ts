import type { RecordLists } from "@/lib/sync/tables";
import {
  buildBooking,
  buildBookingMoney,
  buildMember,
  buildPayment,
  buildReminderSetting,
  buildTables,
  NOW,
} from "@test/records";

import { listActiveReminders, listReminders, type ReminderKind } from "./reminders";

const OPTION = buildBooking({ status: "option", optionExpiresAt: "2027-06-11T20:59:00Z" });
const UNPAID_BOOKING = {
  bookings: [buildBooking()],
  bookingMoney: [buildBookingMoney({ nextDueDate: "2027-06-15" })],
};

function listTriggerTimes(kind: ReminderKind, records: RecordLists, member = buildMember()) {
  return listReminders(buildTables(records), member, NOW)
    .filter((reminder) => reminder.kind === kind)
    .map((reminder) => new Date(reminder.triggerAt));
}

it.each([
  [0, "2027-06-20T09:00+03:00"],
  [2, "2027-06-18T09:00+03:00"],
  [30, "2027-05-21T09:00+03:00"],
])("reminds of an event with a lead time of %i days at %s", (eventLeadDays, expectedTime) => {
  const records = {
    bookings: [buildBooking({ date: "2027-06-20" })],
    reminderSettings: [buildReminderSetting({ eventLeadDays })],
  };

  expect(listTriggerTimes("event", records)).toEqual([new Date(expectedTime)]);
});

it("reminds of a payment at 09:00 on the day before its due date", () => {
  expect(listTriggerTimes("payment", UNPAID_BOOKING)).toEqual([new Date("2027-06-14T09:00+03:00")]);
});

it("reminds of a balance without a due date before the event", () => {
  const records = { ...UNPAID_BOOKING, bookingMoney: [buildBookingMoney()] };

  expect(listTriggerTimes("payment", records)).toEqual([new Date("2027-06-19T09:00+03:00")]);
});

it("reminds of an option 48 hours before its expiry", () => {
  expect(listTriggerTimes("option", { bookings: [OPTION] })).toEqual([
    new Date("2027-06-09T23:59+03:00"),
  ]);
});

it("has no event reminder for an option", () => {
  expect(listTriggerTimes("event", { bookings: [OPTION] })).toEqual([]);
});

it("has no payment reminder for a booking that is paid in full", () => {
  const records = { ...UNPAID_BOOKING, payments: [buildPayment({ amount: 100_000_00 })] };

  expect(listTriggerTimes("payment", records)).toEqual([]);
});

it("has no payment reminder that would fire after the option's expiry", () => {
  expect(listTriggerTimes("payment", { ...UNPAID_BOOKING, bookings: [OPTION] })).toEqual([]);
});

it("has no payment reminder for staff", () => {
  expect(listTriggerTimes("payment", UNPAID_BOOKING, buildMember({ role: "staff" }))).toEqual([]);
});

it.each([
  ["a cancelled booking", buildBooking({ status: "cancelled" })],
  ["an expired option", { ...OPTION, optionExpiresAt: "2027-06-08T08:00:00Z" }],
  ["yesterday's event", buildBooking({ date: "2027-06-07" })],
])("has no reminder for %s", (_, booking) => {
  const tables = buildTables({ bookings: [booking], bookingMoney: [buildBookingMoney()] });

  expect(listReminders(tables, buildMember(), NOW)).toEqual([]);
});

it("gives an extended option's reminder a new id", () => {
  const [originalId, extendedId] = [OPTION, { ...OPTION, optionExpiresAt: "2027-06-12T20:59:00Z" }]
    .flatMap((option) => listReminders(buildTables({ bookings: [option] }), buildMember(), NOW))
    .map(({ id }) => id);

  expect(extendedId).not.toBe(originalId);
});

it("lists as active the reminders within their lead time, nearest first", () => {
  const dates = ["2027-06-11", "2027-06-10", "2027-06-08"];
  const tables = buildTables({ bookings: dates.map((date) => buildBooking({ id: date, date })) });

  const reminders = listActiveReminders(tables, buildMember(), NOW);

  expect(reminders.map(({ booking }) => booking.date)).toEqual(["2027-06-08", "2027-06-10"]);
});

it("lists an active payment reminder before a nearer event", () => {
  const tables = buildTables({
    bookings: [buildBooking({ date: "2027-06-08" })],
    bookingMoney: [buildBookingMoney({ nextDueDate: "2027-06-09" })],
  });

  const reminders = listActiveReminders(tables, buildMember(), NOW);

  expect(reminders.map(({ kind }) => kind)).toEqual(["payment", "event"]);
});
