import { act } from "@testing-library/react-native";

import type { SyncEngine } from "@/lib/sync/SyncEngine";
import { addRecords, createEmptyTables, type RecordLists } from "@/lib/sync/tables";

/** Stores `records` as a pull does, such as after a change on another phone. */
export async function receiveRecords({ localStore }: SyncEngine, records: RecordLists) {
  const updates = createEmptyTables();
  addRecords(updates, records);
  await act(() => localStore.storePull({ cursor: "next", updates, isFullSync: false }));
}
