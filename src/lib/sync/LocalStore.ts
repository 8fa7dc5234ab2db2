import { createStore } from "zustand/vanilla";

import type { KeyValueStorage } from "@/services/types";

import { applyPendingChanges } from "./applyPendingChanges";
import { type Cache, clearCache, EMPTY_CACHE, readCache, writeCache } from "./cacheStorage";
import { getMemberPrefix, listKeys } from "./memberStorage";
import type { Pull } from "./pullChanges";
import { type Queue, removeSyncedChanges } from "./queue";
import { getQueueKey, readQueue, writeQueue } from "./queueStorage";
import { EMPTY_TABLES, ENTITY_NAMES, mergeTables, type Tables } from "./tables";

export interface LocalState extends Cache {
  isLoaded: boolean;
  queue: Queue;
  /** `serverTables` with `queue` applied. */
  tables: Tables;
}

/** One member's cache and queue. A state is published only after it has been stored. */
export class LocalStore {
  readonly state = createStore<LocalState>(() => ({
    ...EMPTY_CACHE,
    isLoaded: false,
    queue: [],
    tables: EMPTY_TABLES,
  }));

  private lastTask: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly memberId: string,
  ) {}

  /** Rejects if the queue is unreadable. An unreadable cache is pulled again. */
  loadState(): Promise<void> {
    return this.runExclusively(async () => {
      const queue = await readQueue(this.storage, this.memberId);
      const cache = await readCache(this.storage, this.memberId).catch(() => EMPTY_CACHE);
      this.publishState(cache, queue);
    });
  }

  updateQueue(transition: (queue: Queue) => Queue): Promise<void> {
    return this.runExclusively(async () => {
      const state = this.state.getState();
      if (!state.isLoaded) throw new Error("updateQueue was called before loadState succeeded");
      const queue = transition(state.queue);
      if (queue === state.queue) return;
      await writeQueue(this.storage, this.memberId, queue);
      this.publishState(state, queue);
    });
  }

  storePull({ cursor, updates, isFullSync }: Omit<Pull, "clockOffsetMs">): Promise<void> {
    return this.runExclusively(async () => {
      const state = this.state.getState();
      const serverTables = mergeTables(isFullSync ? EMPTY_TABLES : state.serverTables, updates);
      const queue = removeSyncedChanges(state.queue, serverTables);
      if (cursor === state.cursor && queue === state.queue) return;

      if (isFullSync) await clearCache(this.storage, this.memberId);
      await writeCache(this.storage, this.memberId, { cursor, updates });
      if (queue !== state.queue) await writeQueue(this.storage, this.memberId, queue);
      this.publishState({ cursor, serverTables }, queue);
    });
  }

  /** Erases the member's keys and refuses later writes, such as those of responses still on their way. */
  closeAndErase({ shouldKeepQueue }: { shouldKeepQueue: boolean }): Promise<void> {
    return this.runExclusively(async () => {
      this.isClosed = true;
      await clearCache(this.storage, this.memberId);
      const keys = await listKeys(this.storage, getMemberPrefix(this.memberId));
      const keptKey = shouldKeepQueue ? getQueueKey(this.memberId) : null;
      await this.storage.multiRemove(keys.filter((key) => key !== keptKey));
    });
  }

  private publishState({ cursor, serverTables }: Cache, queue: Queue): void {
    const previousTables = this.state.getState().tables;
    const nextTables = applyPendingChanges(serverTables, queue);
    // An acknowledgement or a failed attempt changes no table, so no screen need recalculate.
    const isUnchanged = ENTITY_NAMES.every((name) => nextTables[name] === previousTables[name]);
    const tables = isUnchanged ? previousTables : nextTables;
    this.state.setState({ isLoaded: true, cursor, serverTables, queue, tables });
  }

  private runExclusively(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(() => {
      if (this.isClosed) throw new Error(`the store of memberId=${this.memberId} is closed`);
      return task();
    });
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
