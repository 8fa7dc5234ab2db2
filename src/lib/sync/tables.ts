import type { Schemas } from "@/lib/api/types";

export type EntityName = keyof Schemas["SyncChanges"];

export type RecordByEntity = { [Entity in EntityName]: Schemas["SyncChanges"][Entity][number] };

/** Every record of the business, by entity and id. An unchanged table keeps its identity. */
export type Tables = { [Entity in EntityName]: ReadonlyMap<string, RecordByEntity[Entity]> };

export type Table = ReadonlyMap<string, RecordByEntity[EntityName]>;

export type MutableTables = { [Entity in EntityName]: Map<string, RecordByEntity[Entity]> };

export type RecordLists = { [Entity in EntityName]?: RecordByEntity[Entity][] };

export function createEmptyTables(): MutableTables {
  return {
    businesses: new Map(),
    members: new Map(),
    halls: new Map(),
    hallClosures: new Map(),
    clients: new Map(),
    bookings: new Map(),
    waitlistEntries: new Map(),
    packages: new Map(),
    bookingMoney: new Map(),
    payments: new Map(),
    packagePrices: new Map(),
    offers: new Map(),
    notifications: new Map(),
    reminderSettings: new Map(),
  };
}

export const EMPTY_TABLES: Tables = createEmptyTables();

export const ENTITY_NAMES = Object.keys(EMPTY_TABLES).filter(
  (name): name is EntityName => name in EMPTY_TABLES,
);

/** Adds `recordLists` to `tables` in place. A later version of a record replaces an earlier one. */
export function addRecords(tables: MutableTables, recordLists: RecordLists): void {
  for (const entity of ENTITY_NAMES) {
    const table: Map<string, { id: string }> = tables[entity];
    for (const record of recordLists[entity] ?? []) table.set(record.id, record);
  }
}

/** Returns `table` with the records of `updates` added, replaced or, if deleted, removed. */
export function mergeTable(table: Table, updates: Table): Table {
  const mergedTable = new Map(table);
  for (const record of updates.values()) {
    if ("deletedAt" in record && record.deletedAt !== null) mergedTable.delete(record.id);
    else mergedTable.set(record.id, record);
  }
  return mergedTable;
}

export function mergeTables(tables: Tables, updates: Tables, mergeRecords = mergeTable): Tables {
  const mergedTables = { ...tables };
  for (const entity of ENTITY_NAMES) {
    if (updates[entity].size === 0) continue;
    Object.assign(mergedTables, { [entity]: mergeRecords(tables[entity], updates[entity]) });
  }
  return mergedTables;
}
