import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { addDays } from "@/lib/dates";

import type { TestDevice } from "./TestDevice";
import { TestServer } from "./TestServer";
import { buildBookingUpdate, buildMoneyUpdate, buildPaymentCreate } from "./changes";
import { createTestBusiness, EVENT_DATE, type TestBusiness } from "./testBusiness";

const PAID_BOOKING_ACTIONS = ["created", "price_changed", "payment_added"];

const server = new TestServer();
let business: TestBusiness;
let phone: TestDevice;

beforeAll(() => server.start());
afterAll(() => server.stop());
beforeEach(async () => {
  business = await createTestBusiness(server);
  phone = await business.startDevice();
});
afterEach(() => business.stopDevices());

/** Queues a booking, its total and its deposit while offline, and returns the booking's id. */
async function queuePaidBooking(date = EVENT_DATE) {
  const booking = business.buildBooking({ date });
  const bookingId = booking.recordId;
  const total = buildMoneyUpdate({ totalAmount: 100_000_00 }, bookingId);
  await phone.setOnline(false);
  await phone.saveChanges(booking, total, buildPaymentCreate({ bookingId }));
  return bookingId;
}

async function expectSyncedOnce(bookingId: string) {
  const history = await business.fetchHistory(bookingId);
  expect(history.map((entry) => entry.action)).toEqual(PAID_BOOKING_ACTIONS);
  expect(phone.state.queue).toEqual([]);
  expect(phone.state.tables).toEqual(await business.fetchTables());
}

describe("the server commits and the response is lost", () => {
  it("has one payment after the retry", async () => {
    const bookingId = await queuePaidBooking();
    phone.requestOutcomes = ["delivered", "delivered", "lostResponse", "lostRequest"];
    await phone.setOnline(true);

    await phone.requestSync();

    await expectSyncedOnce(bookingId);
  });

  it("takes a payment that arrives in the pull as acknowledged", async () => {
    const bookingId = await queuePaidBooking();
    phone.requestOutcomes = ["delivered", "delivered", "lostResponse"];

    await phone.setOnline(true);

    await expectSyncedOnce(bookingId);
  });

  it("does not overwrite a newer edit with the retry", async () => {
    const otherPhone = await business.startDevice();
    const booking = business.buildBooking();
    await phone.saveChanges(booking);
    phone.requestOutcomes = ["lostResponse"];
    await phone.saveChanges(buildBookingUpdate({ guestCount: 100 }, booking.recordId));
    await otherPhone.saveChanges(buildBookingUpdate({ guestCount: 200 }, booking.recordId));

    await phone.requestSync();

    expect(phone.state.tables.bookings.get(booking.recordId)).toMatchObject({ guestCount: 200 });
  });
});

describe("three changes are queued and the auth session is revoked", () => {
  let bookingId: string;

  beforeEach(async () => {
    bookingId = await queuePaidBooking();
    await server.devClient.createMemberApiClient(phone.login).POST("/auth/sign-out");
    await phone.setOnline(true);
  });

  it("signs out and keeps only the queue", () => {
    expect(phone.signOutCause).toBe("revoked");
    expect([...phone.storedValues.keys()]).toEqual([`${business.owner.memberId}/queue`]);
  });

  it("syncs all three once when the same user signs in after a restart", async () => {
    await phone.startApp(await server.devClient.createSecondLogin(business.owner));

    await expectSyncedOnce(bookingId);
  });

  it("neither shows nor sends them when a different user signs in", async () => {
    await phone.startApp(business.staff);

    expect(phone.state.queue).toEqual([]);
    expect(phone.state.tables.bookings.size).toBe(0);
    expect((await business.fetchTables()).bookings.size).toBe(0);
  });

  it("does not erase them when a different user signs out", async () => {
    const storedValues = new Map(phone.storedValues);
    await phone.startApp(business.staff);

    await phone.engine.signOut("manual");

    expect(phone.storedValues).toEqual(storedValues);
  });
});

it("loses and duplicates nothing when the app is killed between any two storage writes", async () => {
  let writeCount = 0;
  for (let wasKilled = true; wasKilled; writeCount += 1) {
    const bookingId = await queuePaidBooking(addDays(EVENT_DATE, writeCount));
    phone.scheduleKill(writeCount);
    await phone.setOnline(true);
    wasKilled = phone.isKilled;

    await phone.startApp();

    await expectSyncedOnce(bookingId);
  }
  // Three acknowledgements, three shards, the cursor and the queue, and one run without a kill.
  expect(writeCount).toBe(9);
});

describe("the database is restored and `telli reset-sync` runs", () => {
  const dumpPath = join(tmpdir(), `telli-${randomUUID()}.dump`);
  afterEach(() => rm(dumpPath, { force: true }));

  it("replaces the cache and keeps the queue", async () => {
    const otherPhone = await business.startDevice();
    await server.dumpDatabase(dumpPath);
    const lostBooking = business.buildBooking({ session: "day" });
    await phone.saveChanges(lostBooking);
    await otherPhone.requestSync();
    const queuedBookingId = await queuePaidBooking();

    await server.restoreDatabase(dumpPath);
    await server.runOperatorCommand("reset-sync");
    await phone.setOnline(true);
    await otherPhone.requestSync();
    await phone.startApp();

    await expectSyncedOnce(queuedBookingId);
    expect([...phone.state.tables.bookings.keys()]).toEqual([queuedBookingId]);
    expect(otherPhone.state.tables).toEqual(phone.state.tables);
  });
});
