/**
 * Stores the server's last state in shards, because Android limits a value to about 2 MB.
 * The cursor is written last and removed first, so it never covers records that are not stored.
 */

import type { KeyValueStorage } from "@/services/types";

import {
  addRecords,
  createEmptyTables,
  EMPTY_TABLES,
  ENTITY_NAMES,
  type EntityName,
  type RecordLists,
  type Tables,
} from "./tables";

/** A cache of another version is pulled again. */
const CACHE_FORMAT_VERSION = 1;

export interface Cache {
  cursor: string | null;
  serverTables: Tables;
}

export const EMPTY_CACHE: Cache = { cursor: null, serverTables: EMPTY_TABLES };

const getCachePrefix = (memberId: string): string => `${memberId}/cache/`;
const getCursorKey = (memberId: string): string =>
  `${getCachePrefix(memberId)}v${CACHE_FORMAT_VERSION}/cursor`;
const getShardPrefix = (memberId: string): string =>
  `${getCachePrefix(memberId)}v${CACHE_FORMAT_VERSION}/shards/`;

/** Returns the first six bits of a UUID, which give 64 shards per entity. */
function getShardIndex(recordId: string): number {
  return parseInt(recordId.slice(0, 2), 16) >> 2;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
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
  const shards = await storage.multiGet(await listKeys(storage, getShardPrefix(memberId)));
  for (const [key, json] of shards) addRecords(serverTables, parseShard(key, json));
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
    await storage.multiSet(
      [...shards].map(([shardIndex, records]) => [
        `${getShardPrefix(memberId)}${entity}/${shardIndex}`,
        JSON.stringify({ [entity]: records }),
      ]),
    );
  }
  await storage.setItem(getCursorKey(memberId), cursor);
}

function collectShards(
  table: Tables[EntityName],
  recordIds: Iterable<string>,
): Map<number, object[]> {
  const shards = new Map<number, object[]>();
  for (const recordId of recordIds) shards.set(getShardIndex(recordId), []);
  for (const record of table.values()) shards.get(getShardIndex(record.id))?.push(record);
  return shards;
}

export async function clearCache(storage: KeyValueStorage, memberId: string): Promise<void> {
  await storage.removeItem(getCursorKey(memberId));
  const keys = await listKeys(storage, getCachePrefix(memberId));
  if (keys.length > 0) await storage.multiRemove(keys);
}
