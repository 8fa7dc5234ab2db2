import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useLocalState, useSyncEngine, useSyncStatus } from "@/contexts/store";
import { readBody } from "@/lib/api/apiClient";

import type { HistoryEntry } from "./fieldChanges";

const PAGE_SIZE = 30;

/** Loads a booking's history, newest first, and again after every pull and reconnection. */
export function useBookingHistory(bookingId: string): UseInfiniteQueryResult<HistoryEntry[]> {
  const { apiClient } = useSyncEngine();
  const syncCursor = useLocalState((state) => state.cursor);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const history = useInfiniteQuery({
    queryKey: ["bookingHistory", bookingId],
    queryFn: ({ pageParam: cursor }: { pageParam: number | null }) =>
      readBody(
        apiClient.GET("/bookings/{id}/history", {
          params: { path: { id: bookingId }, query: { cursor, limit: PAGE_SIZE } },
        }),
      ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // A cached page could show the notes of a client who has since been erased.
    gcTime: 0,
  });

  const { refetch } = history;
  useEffect(() => {
    if (isOnline) void refetch();
  }, [refetch, isOnline, syncCursor]);

  return history;
}
