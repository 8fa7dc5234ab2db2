import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { SectionTitle } from "@/components/SectionTitle";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { usePermissions } from "@/contexts/membership";
import { useSyncStatus } from "@/contexts/store";
import type { Member } from "@/lib/api/types";

import { useMemberPermissions } from "../useMemberPermissions";

import { MemberCard } from "./MemberCard";
import { PermissionSwitches } from "./PermissionSwitches";

export function MemberSettings({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = usePermissions();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { flags, updateFlags } = useMemberPermissions(member);

  return (
    <ScreenScroll>
      {isReadOnly && <TrialBanner />}
      <OfflineBanner title={t("team.needsConnection")} />
      <MemberCard member={member} />
      <SectionTitle title={t("team.permissions")} isInset />
      <PermissionSwitches
        flags={flags}
        isDisabled={isReadOnly || !isOnline}
        onChange={updateFlags}
      />
    </ScreenScroll>
  );
}
