import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useNow } from "@/contexts/clock";
import { useSyncEngine, useSyncStatus, useTable } from "@/contexts/store";
import { readBody } from "@/lib/api/apiClient";
import type { Invite } from "@/lib/team/invites";

export const INVITES_QUERY_KEY = ["invites"];

/** Fetches the open invites on focus, on reconnection and when a new member has used one. */
export function useInvites(): UseQueryResult<Invite[]> {
  const { apiClient } = useSyncEngine();
  const memberCount = useTable("members").size;
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isFocused = useIsFocused();
  const now = useNow();
  return useQuery({
    queryKey: [...INVITES_QUERY_KEY, memberCount],
    queryFn: () => readBody(apiClient.GET("/invites")),
    select: ({ items }) => items.filter((invite) => Date.parse(invite.expiresAt) > now),
    enabled: isOnline && isFocused,
    placeholderData: keepPreviousData,
    // A list cached for an earlier `memberCount` holds codes that have been used since.
    gcTime: 0,
  });
}
