import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { describeRequestError } from "@/i18n/errorMessages";
import type { Member } from "@/lib/api/types";
import type { PermissionFlags } from "@/lib/team/members";

interface MemberPermissions {
  /** The stored flags, with the changes that are still being sent applied on top. */
  flags: PermissionFlags;
  updateFlags: (changes: Partial<PermissionFlags>) => void;
}

export function useMemberPermissions(member: Member): MemberPermissions {
  const { t } = useTranslation();
  const { apiClient, syncLoop } = useSyncEngine();
  const { showSuccess, showError } = useToast();
  const queryClient = useQueryClient();
  const [pendingFlags, setPendingFlags] = useState<Partial<PermissionFlags>>({});
  const mutationKey = ["memberPermissions", member.id];

  const { mutate } = useMutation({
    mutationKey,
    // Mutations in one scope run in order, so the last tap on a switch wins.
    scope: { id: member.id },
    async mutationFn(body: Partial<PermissionFlags>) {
      await apiClient.PATCH("/members/{id}", { params: { path: { id: member.id } }, body });
      await syncLoop.requestSync();
    },
    onSuccess: () => showSuccess(t("team.permissionsSaved")),
    onError: (error) => showError(describeRequestError(error)),
    onSettled() {
      const isLastMutation = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastMutation) setPendingFlags({});
    },
  });

  return {
    flags: { ...member, ...pendingFlags },
    updateFlags(changes) {
      setPendingFlags((flags) => ({ ...flags, ...changes }));
      mutate(changes);
    },
  };
}
