/**
 * Stores the server's last state in shards, because Android limits a value to about 2 MB.
 * The cursor is written last and removed first, so it never covers records that are not stored.
 */

import type { KeyValueStorage } from "@/services/types";

import { getMemberPrefix, listKeys } from "./memberStorage";
import {
  addRecords,
  createEmptyTables,
  EMPTY_TABLES,
  ENTITY_NAMES,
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

/** Writes the shards of `serverTables` that hold a record of `updates`, and then the cursor. */
export async function writeCache(
  storage: KeyValueStorage,
  memberId: string,
  { cursor, serverTables, updates }: { cursor: string; serverTables: Tables; updates: Tables },
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    if (updates[entity].size === 0) continue;
    const shards = collectShards(serverTables[entity], updates[entity].keys());
    for (const batch of splitIntoBatches([...shards])) {
      await storage.multiSet(
        batch.map(([shardName, records]) => [
          `${getShardPrefix(memberId)}${entity}/${shardName}`,
          JSON.stringify({ [entity]: records }),
        ]),
      );
    }
  }
  await storage.setItem(getCursorKey(memberId), cursor);
}

function collectShards(table: Table, recordIds: Iterable<string>): Map<string, object[]> {
  const shards = new Map<string, object[]>();
  for (const recordId of recordIds) shards.set(getShardName(recordId), []);
  for (const record of table.values()) shards.get(getShardName(record.id))?.push(record);
  return shards;
}

export async function clearCache(storage: KeyValueStorage, memberId: string): Promise<void> {
  await storage.removeItem(getCursorKey(memberId));
  await storage.multiRemove(await listKeys(storage, getCachePrefix(memberId)));
}
