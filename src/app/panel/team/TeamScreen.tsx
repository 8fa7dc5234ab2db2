import UserPlus from "lucide-react-native/icons/user-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionTitle } from "@/components/SectionTitle";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { useMember, usePermissions } from "@/contexts/membership";
import { useSyncStatus, useTable } from "@/contexts/store";
import { listStaff } from "@/lib/team/members";

import { MemberCard } from "./components/MemberCard";
import { OpenInvites } from "./components/OpenInvites";

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const owner = useMember();
  const staff = listStaff(useTable("members"));
  const { canManageBusiness } = usePermissions();
  const isOnline = useSyncStatus((status) => status.isOnline);

  return (
    <DrawerScreen
      title={t("navigation.Team")}
      footer={
        canManageBusiness && (
          <Button
            icon={UserPlus}
            label={t("team.invite.action")}
            isFlexible
            isDisabled={!isOnline}
            onPress={() => navigation.navigate("InviteStaff")}
          />
        )
      }
    >
      <ScreenScroll refreshControl={<SyncRefreshControl />}>
        <MemberCard member={owner} />
        <SectionTitle title={t("common.role.staff")} isInset />
        {staff.map((member) => (
          <MemberCard
            key={member.id}
            member={member}
            onPress={() => navigation.navigate("MemberDetail", { memberId: member.id })}
          />
        ))}
        {staff.length === 0 && (
          <Card>
            <EmptyState
              icon={UsersRound}
              title={t("team.emptyTitle")}
              message={t("team.emptyMessage")}
            />
          </Card>
        )}
        {canManageBusiness && (
          <>
            <SectionTitle title={t("team.openInvites")} isInset />
            <OpenInvites />
          </>
        )}
      </ScreenScroll>
    </DrawerScreen>
  );
}
