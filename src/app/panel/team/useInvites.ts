import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useSyncEngine, useSyncStatus, useTable } from "@/contexts/store";
import { readBody } from "@/lib/api/apiClient";
import type { Invite } from "@/lib/team/invites";

export const INVITES_QUERY_KEY = ["invites"];

/** Fetches the open invites, and again after a reconnection or a new member, who has used one. */
export function useInvites(): UseQueryResult<Invite[]> {
  const { apiClient } = useSyncEngine();
  const memberCount = useTable("members").size;
  const isOnline = useSyncStatus((status) => status.isOnline);
  return useQuery({
    queryKey: [...INVITES_QUERY_KEY, memberCount],
    queryFn: async () => (await readBody(apiClient.GET("/invites"))).items,
    enabled: isOnline,
    placeholderData: keepPreviousData,
    // A list cached for an earlier `memberCount` holds codes that have been used since.
    gcTime: 0,
  });
}
