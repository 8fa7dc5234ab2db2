/** For a longer run: `SYNC_SCHEDULE_COUNT=1000 SYNC_SCHEDULE_SEED=7 npx jest convergence`. */

import fc from "fast-check";

import { SECOND_MS } from "@/constants/time";
import { findBookingId } from "@/lib/sync/syncStates";
import type { Tables } from "@/lib/sync/tables";

import { ScheduleRunner } from "./ScheduleRunner";
import type { TestDevice } from "./TestDevice";
import { TestServer } from "./TestServer";
import { listMarkers } from "./edits";
import { schedule, type Step } from "./steps";
import { createTestBusiness, type TestBusiness } from "./testBusiness";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SCHEDULE_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 30 * SECOND_MS;

const FIRST_STEP: Step = {
  deviceIndex: 0,
  action: { type: "book", slotIndex: 0, isOption: true, hasDeposit: true },
  isConcurrent: false,
};

const server = new TestServer();
beforeAll(() => server.start());
afterAll(() => server.stop());

function expectNoDoubleBooking({ bookings }: Tables) {
  const slots = [...bookings.values()]
    .filter((booking) => booking.status !== "cancelled")
    .map(({ date, session }) => `${date} ${session}`);
  expect(slots).toEqual([...new Set(slots)]);
}

function expectNoOverpayment({ bookingMoney, payments }: Tables) {
  for (const { bookingId, totalAmount } of bookingMoney.values()) {
    const paidAmount = [...payments.values()]
      .filter((payment) => payment.bookingId === bookingId)
      .reduce((sum, payment) => sum + payment.amount, 0);
    expect(paidAmount).toBeLessThanOrEqual(totalAmount ?? 0);
  }
}

/** Whatever is still queued for a booking must begin with a change that is shown as rejected. */
function expectOnlyRejectionsQueued({ state: { queue, tables } }: TestDevice) {
  for (const change of queue) {
    const bookingId = findBookingId(change, tables);
    const firstChange = queue.find((other) => findBookingId(other, tables) === bookingId);
    expect(firstChange).toMatchObject({ status: "rejected" });
  }
}

/** The history cannot show this, because it omits an update that changes no value. */
function expectNoRepeatedWrite(device: TestDevice) {
  const markers = device.executedBodies.flatMap(listMarkers);
  expect(markers).toEqual([...new Set(markers)]);
}

async function listAppliedMarkers(business: TestBusiness, { bookings }: Tables) {
  const histories = await Promise.all([...bookings.keys()].map((id) => business.fetchHistory(id)));
  return histories.flat().flatMap((entry) => listMarkers(entry.newValues));
}

function listQueuedMarkers(device: TestDevice) {
  return device.state.queue.flatMap((change) => listMarkers(change.payload));
}

async function checkSchedule(business: TestBusiness, steps: Step[]) {
  const devices = [await business.startDevice()];
  const runner = new ScheduleRunner(business, devices);
  await runner.runStep(FIRST_STEP);
  devices.push(await business.startDevice(), await business.startDevice(business.staff));

  for (const step of steps) await runner.runStep(step);
  await runner.settleDevices();

  const tables = await business.fetchTables();
  const staffTables = await business.fetchTables(business.staff);
  expect(devices.map((device) => device.state.serverTables)).toEqual([tables, tables, staffTables]);
  expect(staffTables.bookings).toEqual(tables.bookings);
  expectNoDoubleBooking(tables);
  expectNoOverpayment(tables);
  devices.forEach(expectOnlyRejectionsQueued);
  devices.forEach(expectNoRepeatedWrite);
  const appliedMarkers = await listAppliedMarkers(business, tables);
  const markers = [...appliedMarkers, ...devices.flatMap(listQueuedMarkers)];
  expect(markers.sort()).toEqual([...runner.expectedMarkers].sort());
}

it(
  "ends every schedule with equal devices, and each change applied once or held as rejected",
  async () => {
    const property = fc.asyncProperty(schedule, async (steps) => {
      const business = await createTestBusiness(server);
      await checkSchedule(business, steps).finally(() => business.stopDevices());
    });

    // Shrinking would replay hundreds of schedules against the server.
    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED, endOnFailure: true });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
