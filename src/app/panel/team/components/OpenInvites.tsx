import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ErrorState, LoadingState } from "@/components/states";
import { useSyncStatus } from "@/contexts/store";
import { getRequestFailure } from "@/lib/api/errors";

import { useInvites } from "../useInvites";

import { InviteCard } from "./InviteCard";

export function OpenInvites(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { data: invites, error, refetch } = useInvites();

  if (!isOnline) return <OfflineBanner title={t("team.needsConnection")} />;
  if (error) return <ErrorState failure={getRequestFailure(error)} onRetry={refetch} />;
  if (!invites) return <LoadingState />;
  if (invites.length === 0) {
    return (
      <Card>
        <AppText color="secondaryText">{t("team.noInvites")}</AppText>
      </Card>
    );
  }
  return invites.map((invite) => <InviteCard key={invite.id} invite={invite} />);
}
