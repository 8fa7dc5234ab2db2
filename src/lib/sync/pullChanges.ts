import type { ApiClient } from "@/lib/api/apiClient";

import { calculateClockOffsetMs } from "./clockOffset";
import { addRecords, createEmptyTables, type Tables } from "./tables";

export interface Pull {
  cursor: string;
  /** Includes deleted records. */
  updates: Tables;
  /** Whether `updates` holds everything and replaces the cache. */
  isFullSync: boolean;
  clockOffsetMs: number;
}

/** Collects every page before returning, since a booking can arrive a page before its client. */
export async function pullChanges(
  apiClient: ApiClient,
  storedCursor: string | null,
  onProgress: (progress: number) => void,
): Promise<Pull> {
  const updates = createEmptyTables();
  let cursor = storedCursor ?? "";
  let isFullSync = storedCursor === null;
  for (;;) {
    const sentAt = Date.now();
    const { data: page, response } = await apiClient.GET("/sync", {
      params: { query: { cursor } },
    });
    if (page === undefined) throw new Error(`the page after cursor=${cursor} has no body`);
    if (page.isReset) {
      isFullSync = true;
      for (const table of Object.values(updates)) table.clear();
    }
    addRecords(updates, page.changes);
    cursor = page.cursor;
    if (!page.hasMore) {
      const requestTimes = { sentAt, receivedAt: Date.now() };
      const clockOffsetMs = calculateClockOffsetMs(response.headers.get("Date"), requestTimes);
      return { cursor, updates, isFullSync, clockOffsetMs };
    }
    onProgress(page.progress);
  }
}
