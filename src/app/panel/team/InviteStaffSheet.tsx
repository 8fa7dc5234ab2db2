import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Sheet } from "@/components/sheets/Sheet";
import { useSyncEngine } from "@/contexts/store";
import { useRequest } from "@/contexts/useRequest";
import { readBody } from "@/lib/api/apiClient";
import type { Invite } from "@/lib/team/invites";
import type { PermissionFlags } from "@/lib/team/members";

import { InviteCodePanel } from "./components/InviteCodePanel";
import { InviteSharingButtons } from "./components/InviteSharingButtons";
import { PermissionSwitches } from "./components/PermissionSwitches";

const DEFAULT_FLAGS: PermissionFlags = {
  canCreateBooking: true,
  canEditBooking: true,
  canCancelBooking: false,
  canManagePackages: false,
};

export function InviteStaffSheet({ navigation }: PanelScreenProps<"InviteStaff">): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useSyncEngine();
  const [flags, setFlags] = useState(DEFAULT_FLAGS);
  const [invite, setInvite] = useState<Invite | null>(null);
  const closeSheet = (): void => navigation.goBack();

  const request = useRequest(async () => {
    setInvite(await readBody(apiClient.POST("/invites", { body: flags })));
  });

  if (invite) {
    return (
      <Sheet
        title={t("team.invite.readyTitle")}
        footer={<InviteSharingButtons invite={invite} />}
        onClose={closeSheet}
      >
        <InviteCodePanel invite={invite} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t("team.invite.action")}
      subtitle={t("team.invite.subtitle")}
      footer={<Button label={t("team.invite.create")} isFlexible onPress={request.sendRequest} />}
      onClose={closeSheet}
    >
      <PermissionSwitches
        flags={flags}
        isMuted
        isDisabled={request.isPending}
        onChange={(changes) => setFlags({ ...flags, ...changes })}
      />
      <ErrorBanner error={request.error} />
    </Sheet>
  );
}
