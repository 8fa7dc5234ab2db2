import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Row } from "@/components/layout";
import { PERMISSION_NAMES, type PermissionFlags } from "@/lib/team/members";

export function PermissionBadges({ flags }: { flags: PermissionFlags }): ReactNode {
  const { t } = useTranslation();
  const grantedNames = PERMISSION_NAMES.filter((name) => flags[name]);
  return (
    <Row gap={6} canWrap>
      {grantedNames.length === 0 && <Badge tone="neutral" label={t("team.viewOnly")} />}
      {grantedNames.map((name) => (
        <Badge key={name} tone="action" icon={Check} label={t(`team.permission.${name}.badge`)} />
      ))}
    </Row>
  );
}
