import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import type { Invite } from "@/lib/team/invites";

import { useInviteActions } from "../useInviteActions";

export function InviteSharingButtons({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { copyCode, shareInvite } = useInviteActions(invite);
  return (
    <>
      <Button
        variant="secondary"
        icon={Copy}
        label={t("team.invite.copy")}
        isFlexible
        onPress={copyCode}
      />
      <Button icon={Share2} label={t("team.invite.share")} isFlexible onPress={shareInvite} />
    </>
  );
}
