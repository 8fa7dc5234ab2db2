import { FakeStorage } from "@test/FakeStorage";
import { buildBooking, buildPendingChange, buildTables, MEMBER_ID } from "@test/records";
import { buildBookingCreate } from "@test/sync/changes";

import { LocalStore } from "./LocalStore";
import { acknowledgeChange } from "./queue";

const QUEUE_KEY = `${MEMBER_ID}/queue`;
const BUSINESS_SHARD_KEY = `${MEMBER_ID}/cache/v1/shards/businesses/10`;

const change = buildPendingChange(buildBookingCreate());
let storage: FakeStorage;
let store: LocalStore;

async function loadStore() {
  const loadedStore = new LocalStore(storage, MEMBER_ID);
  await loadedStore.loadState();
  return loadedStore;
}

beforeEach(async () => {
  storage = new FakeStorage();
  store = await loadStore();
  await store.storePull({ cursor: "1", updates: buildTables(), isFullSync: true });
  await store.updateQueue(() => [change]);
});

it("has the same state after a restart", async () => {
  expect((await loadStore()).state.getState()).toEqual(store.state.getState());
});

it.each(["{", "{}"])(
  "keeps the queue and drops a cache whose business shard is %s",
  async (json) => {
    storage.values.set(BUSINESS_SHARD_KEY, json);

    expect((await loadStore()).state.getState()).toMatchObject({ cursor: null, queue: [change] });
  },
);

it("refuses to load a queue of an unknown version, and leaves it stored", async () => {
  const json = JSON.stringify({ version: 2, changes: [] });
  storage.values.set(QUEUE_KEY, json);

  await expect(loadStore()).rejects.toThrow("version=1");
  expect(storage.values.get(QUEUE_KEY)).toBe(json);
});

it("does not publish a queue that could not be stored", async () => {
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"));

  await expect(store.updateQueue((queue) => [...queue, change])).rejects.toThrow("disk full");
  expect(store.state.getState().queue).toEqual([change]);
});

it("keeps a change that is saved while a pull is being stored", async () => {
  const updates = buildTables({ bookings: [buildBooking()] });
  const laterChange = buildPendingChange(buildBookingCreate({ session: "day" }, "ab01"));

  await Promise.all([
    store.storePull({ cursor: "2", updates, isFullSync: false }),
    store.updateQueue((queue) => [...queue, laterChange]),
  ]);

  expect((await loadStore()).state.getState().queue).toEqual([laterChange]);
});

it("drops the stored records that a full sync does not hold", async () => {
  await store.storePull({ cursor: "2", updates: buildTables({ halls: [] }), isFullSync: true });

  expect((await loadStore()).state.getState().tables.halls.size).toBe(0);
});

it("keeps the identity of its tables when a change is acknowledged", async () => {
  const { tables } = store.state.getState();

  await store.updateQueue((queue) => acknowledgeChange(queue, change.id));

  expect(store.state.getState().tables).toBe(tables);
});
