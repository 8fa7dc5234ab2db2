import { createContext, useDeferredValue } from "react";
import { useStore } from "zustand";

import type { LocalState } from "@/lib/sync/LocalStore";
import type { SyncEngine } from "@/lib/sync/SyncEngine";
import type { SyncStatus } from "@/lib/sync/SyncLoop";
import type { EntityName, Tables } from "@/lib/sync/tables";

import { useRequiredContext } from "./useRequiredContext";

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, "StoreProvider");
}

/** `selector` must return a stored value or a primitive, not a new object. */
export function useLocalState<Value>(selector: (state: LocalState) => Value): Value {
  return useStore(useSyncEngine().localStore.state, selector);
}

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useSyncEngine().syncLoop.status, selector);
}

export function useTables(): Tables {
  return useLocalState((state) => state.tables);
}

/** For calculations over all records, which must not delay the screen in front of theirs. */
export function useDeferredTables(): Tables {
  return useDeferredValue(useTables());
}

export function useTable<Entity extends EntityName>(entity: Entity): Tables[Entity] {
  return useLocalState((state) => state.tables[entity]);
}
