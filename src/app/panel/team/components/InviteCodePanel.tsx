import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Logo } from "@/components/Logo";
import { brand, radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import { formatInviteCode, type Invite } from "@/lib/team/invites";

export function InviteCodePanel({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <>
      <LinearGradient colors={brand.panelGradient} style={styles.panel}>
        <Logo size={40} />
        <AppText
          // A screen reader would pronounce the letters as a word.
          aria-label={invite.code.split("").join(" ")}
          variant="figure"
          allowFontScaling={false}
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </AppText>
        <AppText variant="caption" align="center" style={styles.expiry}>
          {t("team.invite.expiry", { expiry: formatInstant(invite.expiresAt, "dayMonth") })}
        </AppText>
      </LinearGradient>
      <AppText color="secondaryText">{t("team.invite.instructions")}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    gap: spacing.small,
    paddingVertical: spacing.section,
    borderRadius: radii.card,
  },
  code: { fontSize: 34, lineHeight: 44, letterSpacing: 2, color: brand.paleGold },
  expiry: { color: brand.onPanel },
});
