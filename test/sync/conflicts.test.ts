import { randomUUID } from "node:crypto";
import { runInThisContext } from "node:vm";

import { HOUR_MS, SECOND_MS } from "@/constants/time";
import { addDays, getBusinessDate } from "@/lib/dates";
import { formatDate } from "@/lib/formatting";

import type { TestDevice } from "./TestDevice";
import { TestServer } from "./TestServer";
import {
  buildBookingUpdate,
  buildClientCreate,
  buildMoneyUpdate,
  buildPaymentCreate,
} from "./changes";
import { createTestBusiness, EVENT_DATE, type TestBusiness } from "./testBusiness";

const server = new TestServer();
let business: TestBusiness;
let phone: TestDevice;
let otherPhone: TestDevice;

beforeAll(() => server.start());
afterAll(() => server.stop());
beforeEach(async () => {
  business = await createTestBusiness(server);
  phone = await business.startDevice();
  otherPhone = await business.startDevice();
});
afterEach(() => business.stopDevices());

describe("two offline phones book one slot", () => {
  async function bookSlotTwice() {
    const loser = business.buildBooking({ notes: "Saved first, synced second" });
    const winner = business.buildBooking();
    const total = buildMoneyUpdate({ totalAmount: 100_000_00 }, loser.recordId);
    const deposit = buildPaymentCreate({ bookingId: loser.recordId });
    await Promise.all([phone.setOnline(false), otherPhone.setOnline(false)]);
    await phone.saveChanges(loser, total, deposit);
    await otherPhone.saveChanges(winner);
    await otherPhone.setOnline(true);
    await phone.setOnline(true);
    return { winner, loser, total, deposit };
  }

  it("gives the slot to the booking that synced first", async () => {
    const { winner } = await bookSlotTwice();

    expect([...phone.state.tables.bookings.keys()]).toEqual([winner.recordId]);
  });

  it("shows the conflict on the other phone and keeps all its input", async () => {
    const { loser, total, deposit } = await bookSlotTwice();

    expect(phone.state.queue).toMatchObject([
      { ...loser, status: "rejected", lastError: { code: "slot_conflict" } },
      { ...total, status: "pending" },
      { ...deposit, status: "pending" },
    ]);
  });

  it("sends the deposit after the conflict is corrected", async () => {
    const { loser, deposit } = await bookSlotTwice();
    const correction = { ...business.buildBooking({ session: "day" }), recordId: loser.recordId };

    await phone.engine.correctChange(phone.state.queue[0]?.id ?? "", [correction]);
    await phone.waitUntilIdle();

    expect(phone.state.queue).toEqual([]);
    expect([...(await business.fetchTables()).payments.keys()]).toEqual([deposit.recordId]);
  });
});

it("keeps both an offline note and another phone's guest count", async () => {
  const booking = business.buildBooking();
  await phone.saveChanges(booking);
  await phone.setOnline(false);
  await phone.saveChanges(buildBookingUpdate({ notes: "No fireworks" }, booking.recordId));
  await otherPhone.saveChanges(buildBookingUpdate({ guestCount: 250 }, booking.recordId));

  await phone.setOnline(true);

  const { bookings } = await business.fetchTables();
  expect(bookings.get(booking.recordId)).toMatchObject({ notes: "No fireworks", guestCount: 250 });
  expect(phone.state.tables.bookings).toEqual(bookings);
});

it("holds the edits of a rejected create and sends unrelated changes", async () => {
  await otherPhone.saveChanges(business.buildBooking());
  const booking = business.buildBooking();
  const edit = buildBookingUpdate({ guestCount: 250 }, booking.recordId);
  const unrelatedBooking = business.buildBooking({ date: addDays(EVENT_DATE, 1) });

  await phone.saveChanges(booking, edit, unrelatedBooking);

  expect(phone.state.queue).toMatchObject([
    { ...booking, status: "rejected" },
    { ...edit, status: "pending", attempts: 0 },
  ]);
  expect((await business.fetchTables()).bookings.has(unrelatedBooking.recordId)).toBe(true);
});

describe("an option is confirmed offline", () => {
  let optionId: string;

  beforeEach(async () => {
    const optionExpiresAt = new Date(Date.now() + HOUR_MS).toISOString();
    const option = business.buildBooking({ status: "option", optionExpiresAt });
    optionId = option.recordId;
    await phone.saveChanges(option);
    await phone.setOnline(false);
    await phone.saveChanges(
      buildBookingUpdate({ previousStatus: "option", status: "booked" }, optionId),
    );
  });
  afterEach(() => server.devClient.setClockOffset(0));

  async function expireOption() {
    await server.devClient.setClockOffset((2 * HOUR_MS) / SECOND_MS);
    await server.devClient.runJobs();
    const { bookings } = await business.fetchTables();
    expect(bookings.get(optionId)).toMatchObject({ cancellationCause: "expired" });
  }

  it("books it after its expiry if the slot is free", async () => {
    await expireOption();

    await phone.setOnline(true);

    expect(phone.state.queue).toEqual([]);
    expect(phone.state.tables.bookings.get(optionId)).toMatchObject({ status: "booked" });
  });

  it("shows a conflict after its expiry if the slot is taken", async () => {
    await expireOption();
    await otherPhone.saveChanges(business.buildBooking());

    await phone.setOnline(true);

    expect(phone.state.queue).toMatchObject([{ lastError: { code: "slot_conflict" } }]);
    expect(phone.state.tables.bookings.get(optionId)).toMatchObject({ status: "cancelled" });
  });

  it("shows a conflict and stays cancelled if the owner cancelled it", async () => {
    await otherPhone.saveChanges(
      buildBookingUpdate({ previousStatus: "option", status: "cancelled" }, optionId),
    );

    await phone.setOnline(true);

    expect(phone.state.queue).toMatchObject([{ lastError: { code: "status_conflict" } }]);
    expect(phone.state.tables.bookings.get(optionId)).toMatchObject({ status: "cancelled" });
  });
});

it("sends a change that waited for the trial after `telli activate`", async () => {
  await server.devClient.setTrial(business, { trialEndsAt: "2025-01-01T00:00:00Z" });
  const client = buildClientCreate(randomUUID());
  await phone.saveChanges(client);
  expect(phone.state.queue).toMatchObject([{ status: "pending", attempts: 0 }]);

  await server.runOperatorCommand("activate", business.businessId);
  await phone.requestSync();

  expect((await business.fetchTables()).clients.has(client.recordId)).toBe(true);
});

describe("phones in different time zones", () => {
  // Jest gives each test file a copy of `process.env`, and only the original sets the time zone.
  const processEnv: NodeJS.ProcessEnv = runInThisContext("process.env");
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  afterEach(() => void (processEnv.TZ = timeZone));

  it("shows 3 July, picked at 00:30 in Istanbul, as 3 July in Los Angeles", async () => {
    const pickedAt = `${new Date().getFullYear() + 1}-07-03T00:30:00+03:00`;
    processEnv.TZ = "Europe/Istanbul";
    await phone.saveChanges(business.buildBooking({ date: getBusinessDate(pickedAt) }));

    processEnv.TZ = "America/Los_Angeles";
    await otherPhone.requestSync();

    const bookings = [...otherPhone.state.tables.bookings.values()];
    expect(new Date(pickedAt).getDate()).toBe(2);
    expect(bookings.map(({ date }) => formatDate(date, "dayMonth", "en"))).toEqual(["3 July"]);
  });
});
