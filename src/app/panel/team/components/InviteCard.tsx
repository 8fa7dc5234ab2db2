import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { TextButton } from "@/components/TextButton";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import { formatInviteCode, type Invite } from "@/lib/team/invites";

import { useInviteActions } from "../useInviteActions";

import { PermissionBadges } from "./PermissionBadges";

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { copyCode, shareInvite, revokeInvite } = useInviteActions(invite);
  const code = formatInviteCode(invite.code);

  return (
    <Card stripeColor="actionMuted" style={styles.card}>
      <Row gap={spacing.small}>
        <Column gap={0} isFlexible>
          <AppText variant="title" style={styles.code}>
            {code}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t("team.invite.expiry", { expiry: formatInstant(invite.expiresAt, "shortDayMonth") })}
          </AppText>
        </Column>
        <IconButton
          icon={Copy}
          size={18}
          isTinted
          label={`${t("team.invite.copy")}: ${code}`}
          onPress={() => void copyCode()}
        />
        <IconButton
          icon={Share2}
          size={18}
          isTinted
          label={`${t("team.invite.share")}: ${code}`}
          onPress={() => void shareInvite()}
        />
      </Row>
      <Row>
        <Column isFlexible style={styles.badges}>
          <PermissionBadges flags={invite} />
        </Column>
        <TextButton
          label={t("team.revoke.action")}
          accessibilityLabel={`${t("team.revoke.action")}: ${code}`}
          color="danger"
          onPress={() => void revokeInvite()}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.tiny },
  code: { letterSpacing: 1 },
  badges: { paddingVertical: spacing.gap },
});
