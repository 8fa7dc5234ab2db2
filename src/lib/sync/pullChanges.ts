import { type ApiClient, readBody } from "@/lib/api/apiClient";

import { addRecords, createEmptyTables, type Tables } from "./tables";

export interface Pull {
  cursor: string;
  /** Includes deleted records. */
  updates: Tables;
  /** Whether `updates` holds everything and replaces the cache. */
  isFullSync: boolean;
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
    const page = await readBody(apiClient.GET("/sync", { params: { query: { cursor } } }));
    if (page.isReset) {
      isFullSync = true;
      for (const table of Object.values(updates)) table.clear();
    }
    addRecords(updates, page.changes);
    cursor = page.cursor;
    if (!page.hasMore) return { cursor, updates, isFullSync };
    onProgress(page.progress);
  }
}
