import { createHash } from "node:crypto";

import { MAX_NOTES_LENGTH } from "@/constants/limits";
import { FakeStorage } from "@test/FakeStorage";
import {
  buildBooking,
  buildBookingMoney,
  buildClient,
  buildPayment,
  buildTables,
  MEMBER_ID,
} from "@test/records";

import appConfig from "../../../app.config";

import { clearCache, readCache, writeCache } from "./cacheStorage";
import { EMPTY_TABLES, type Tables } from "./tables";

const MEGABYTE = 1024 * 1024;
const CURSOR_KEY = `${MEMBER_ID}/cache/v1/cursor`;

async function storeTables(serverTables: Tables) {
  const storage = new FakeStorage();
  await writeCache(storage, MEMBER_ID, { cursor: "1", updates: serverTables });
  return storage;
}

it("reads what it has written", async () => {
  const serverTables = buildTables({ bookings: [buildBooking()] });
  const storage = await storeTables(serverTables);

  expect(await readCache(storage, MEMBER_ID)).toEqual({ cursor: "1", serverTables });
});

it("writes only the changed shard, and then the cursor", async () => {
  const booking = buildBooking({ id: "ab01" });
  const serverTables = buildTables({ bookings: [booking, buildBooking({ id: "cd01" })] });
  const storage = await storeTables(serverTables);
  const setItem = jest.spyOn(storage, "setItem");
  const updates = { ...EMPTY_TABLES, bookings: new Map([[booking.id, booking]]) };

  await writeCache(storage, MEMBER_ID, { cursor: "2", updates });

  const writtenKeys = setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys).toEqual([`${MEMBER_ID}/cache/v1/shards/bookings/ab`, CURSOR_KEY]);
});

it("keeps a shard's other records when one is deleted", async () => {
  const booking = buildBooking({ id: "ab01" });
  const otherBooking = buildBooking({ id: "ab02" });
  const storage = await storeTables(buildTables({ bookings: [booking, otherBooking] }));
  const updates = buildTables({ bookings: [{ ...booking, deletedAt: "2027-06-08T09:00:00Z" }] });

  await writeCache(storage, MEMBER_ID, { cursor: "2", updates });

  const { serverTables } = await readCache(storage, MEMBER_ID);
  expect([...serverTables.bookings.values()]).toEqual([otherBooking]);
});

it("removes the cursor before the shards", async () => {
  const storage = await storeTables(buildTables());
  const removeItem = jest.spyOn(storage, "removeItem");

  await clearCache(storage, MEMBER_ID);

  expect(removeItem).toHaveBeenNthCalledWith(1, CURSOR_KEY);
  expect(storage.values.size).toBe(0);
});

describe("20,000 bookings with the longest notes, and 50,000 payments", () => {
  let valueSizes: number[];

  function listIds(count: number) {
    return Array.from({ length: count }, (_, index) =>
      createHash("sha1").update(String(index)).digest("hex").slice(0, 36),
    );
  }

  beforeAll(async () => {
    // Each "ğ" takes two bytes.
    const notes = "ğ".repeat(MAX_NOTES_LENGTH);
    const ids = listIds(20_000);
    const serverTables = buildTables({
      clients: ids.map((id) => buildClient({ id })),
      bookings: ids.map((id) => buildBooking({ id, notes })),
      bookingMoney: ids.map((bookingId) => buildBookingMoney({ bookingId })),
      payments: listIds(50_000).map((id) => buildPayment({ id })),
    });
    const { values } = await storeTables(serverTables);
    valueSizes = [...values.values()].map((value) => Buffer.byteLength(value));
  });

  it("keep each value under half of Android's 2 MB", () => {
    expect(Math.max(...valueSizes)).toBeLessThan(MEGABYTE);
  });

  it("fit in the database size that the app configures for Android", () => {
    const plugin = appConfig.plugins?.find(([name]) => name === "./plugins/withAsyncStorageSize");
    const { sizeMegabytes }: { sizeMegabytes: number } = plugin?.[1] ?? {};

    expect(valueSizes.reduce((sum, size) => sum + size)).toBeLessThan(sizeMegabytes * MEGABYTE);
  });
});
