import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useConfirmDeletion } from "@/components/sheets/useConfirmDeletion";
import { useBusiness } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { useFormatters } from "@/contexts/useFormatters";
import { formatInviteCode, type Invite } from "@/lib/team/invites";

import { INVITES_QUERY_KEY } from "./useInvites";

/** Each action shows its own failure and never rejects. */
interface InviteActions {
  copyCode: () => Promise<void>;
  shareInvite: () => Promise<void>;
  revokeInvite: () => Promise<void>;
}

export function useInviteActions(invite: Invite): InviteActions {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { apiClient } = useSyncEngine();
  const { formatInstant } = useFormatters();
  const { showSuccess, showError } = useToast();
  const queryClient = useQueryClient();
  const confirmDeletion = useConfirmDeletion();
  const business = useBusiness();
  const code = formatInviteCode(invite.code);
  const showSharingError = (): void => showError(t("errors.shareFailed"));

  return {
    copyCode: () =>
      sharing.copyText(code).then(() => showSuccess(t("team.invite.copied")), showSharingError),

    shareInvite() {
      const expiry = formatInstant(invite.expiresAt, "dayMonth");
      const message = t("team.invite.message", { business: business.name, code, expiry });
      return sharing.shareText(message).catch(showSharingError);
    },

    async revokeInvite() {
      const isRevoked = await confirmDeletion({
        title: t("team.revoke.title"),
        message: t("team.revoke.message", { code }),
        confirmLabel: t("team.revoke.confirm"),
        successMessage: t("team.revoke.done"),
        sendRequest: () =>
          apiClient.DELETE("/invites/{id}", { params: { path: { id: invite.id } } }),
      });
      if (isRevoked) await queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY });
    },
  };
}
