/**
 * Stores the server's last state in shards, because Android limits a value to about 2 MB.
 * The cursor is written last and removed first, so it never covers records that are not stored.
 */

import { groupBy } from "@/lib/collections";
import type { KeyValueStorage } from "@/services/types";

import { getMemberPrefix, listKeys } from "./memberStorage";
import {
  addRecords,
  createEmptyTables,
  EMPTY_TABLES,
  ENTITY_NAMES,
  type EntityName,
  mergeTable,
  type RecordLists,
  type Table,
  type Tables,
} from "./tables";

/** A cache of another version is pulled again. */
const CACHE_FORMAT_VERSION = 1;

/** Bounds the text that one storage call holds in memory. */
const SHARDS_PER_BATCH = 64;

export interface Cache {
  cursor: string | null;
  serverTables: Tables;
}

export const EMPTY_CACHE: Cache = { cursor: null, serverTables: EMPTY_TABLES };

const getCachePrefix = (memberId: string): string => `${getMemberPrefix(memberId)}cache/`;
const getCursorKey = (memberId: string): string =>
  `${getCachePrefix(memberId)}v${CACHE_FORMAT_VERSION}/cursor`;
const getShardPrefix = (memberId: string): string =>
  `${getCachePrefix(memberId)}v${CACHE_FORMAT_VERSION}/shards/`;

/** The first two digits of a random UUID give 256 shards of similar size per entity. */
const getShardName = (recordId: string): string => recordId.slice(0, 2);

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let index = 0; index < items.length; index += SHARDS_PER_BATCH) {
    batches.push(items.slice(index, index + SHARDS_PER_BATCH));
  }
  return batches;
}

function parseShard(key: string, json: string | null): RecordLists {
  const shard: unknown = JSON.parse(json ?? "null");
  if (typeof shard !== "object" || shard === null) throw new Error(`shard key=${key} is empty`);
  return shard;
}

export async function readCache(storage: KeyValueStorage, memberId: string): Promise<Cache> {
  const cursor = await storage.getItem(getCursorKey(memberId));
  if (cursor === null) return EMPTY_CACHE;
  const serverTables = createEmptyTables();
  for (const keys of splitIntoBatches(await listKeys(storage, getShardPrefix(memberId)))) {
    const shards = await storage.multiGet(keys);
    for (const [key, json] of shards) addRecords(serverTables, parseShard(key, json));
  }
  if (serverTables.businesses.size === 0) throw new Error(`cursor=${cursor} has no business`);
  return { cursor, serverTables };
}

/** Merges `updates` into the stored shards that they belong to, and then writes the cursor. */
export async function writeCache(
  storage: KeyValueStorage,
  memberId: string,
  { cursor, updates }: { cursor: string; updates: Tables },
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const keyPrefix = `${getShardPrefix(memberId)}${entity}/`;
    const table: Table = updates[entity];
    const updatesByKey = groupBy(table, ([recordId]) => keyPrefix + getShardName(recordId));
    for (const keys of splitIntoBatches([...updatesByKey.keys()])) {
      const shards = await storage.multiGet(keys);
      await storage.multiSet(
        shards.map(([key, json]) => [
          key,
          mergeShard(entity, parseShard(key, json ?? "{}"), new Map(updatesByKey.get(key))),
        ]),
      );
    }
  }
  await storage.setItem(getCursorKey(memberId), cursor);
}

/** Returns the JSON of `shard` with `updates` applied. */
function mergeShard(entity: EntityName, shard: RecordLists, updates: Table): string {
  const table: Table = new Map(shard[entity]?.map((record) => [record.id, record]));
  return JSON.stringify({ [entity]: [...mergeTable(table, updates).values()] });
}

export async function clearCache(storage: KeyValueStorage, memberId: string): Promise<void> {
  await storage.removeItem(getCursorKey(memberId));
  await storage.multiRemove(await listKeys(storage, getCachePrefix(memberId)));
}
