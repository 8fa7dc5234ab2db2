import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import type { Member } from "@/lib/api/types";

import { PermissionBadges } from "./PermissionBadges";

interface MemberCardProps {
  member: Member;
  /** A card that opens the member's permissions shows them in place of the role. */
  onPress?: () => void;
}

export function MemberCard({ member, onPress }: MemberCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap={spacing.gutter}>
        <Avatar name={member.name} size={52} />
        <Column gap={6} isFlexible>
          <Column gap={0}>
            <AppText variant="subheading" numberOfLines={2}>
              {member.name}
            </AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {member.email}
            </AppText>
          </Column>
          {!onPress && (
            <Row>
              <Badge tone="neutral" label={t(`common.role.${member.role}`)} />
            </Row>
          )}
        </Column>
        {onPress && <Icon icon={ChevronRight} size={18} color="secondaryText" />}
      </Row>
      {onPress && <PermissionBadges flags={member} />}
    </Card>
  );
}
