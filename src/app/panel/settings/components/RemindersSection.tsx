import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PermissionBanner } from "@/app/panel/notifications/components/PermissionBanner";
import { useNotificationPermission } from "@/app/panel/notifications/useNotificationPermission";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { spacing } from "@/constants/theme";
import { useMember } from "@/contexts/membership";
import { useTable } from "@/contexts/store";

import { LeadTimeRow } from "./LeadTimeRow";

const PERMISSION_TONES = { granted: "booked", denied: "danger", undetermined: "neutral" } as const;

export function RemindersSection(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const setting = useTable("reminderSettings").get(member.id);
  const { permission } = useNotificationPermission();

  if (!setting) return null;
  return (
    <>
      <SectionTitle title={t("settings.reminders")} isInset />
      <PermissionBanner />
      <ListCard>
        <ListRow
          icon={Bell}
          title={t("settings.permission.title")}
          trailing={
            permission && (
              <Badge
                tone={PERMISSION_TONES[permission]}
                label={t(`settings.permission.${permission}`)}
              />
            )
          }
        />
        <LeadTimeRow setting={setting} field="eventLeadDays" />
        {member.role === "owner" && <LeadTimeRow setting={setting} field="paymentLeadDays" />}
        <LeadTimeRow setting={setting} field="optionLeadHours" />
      </ListCard>
      <AppText variant="caption" color="secondaryText" style={styles.hint}>
        {t(`settings.remindersHint.${member.role}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.tiny },
});
