import type { LucideIcon } from "lucide-react-native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { SwitchRow } from "@/components/SwitchRow";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { PERMISSION_NAMES, type PermissionFlags, type PermissionName } from "@/lib/team/members";

const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  canCreateBooking: CalendarPlus,
  canEditBooking: Pencil,
  canCancelBooking: CalendarX,
  canManagePackages: Utensils,
};

interface PermissionSwitchesProps {
  flags: PermissionFlags;
  onChange: (changes: Partial<PermissionFlags>) => void;
  isDisabled?: boolean;
  isMuted?: boolean;
}

export function PermissionSwitches({
  flags,
  onChange,
  isDisabled,
  isMuted,
}: PermissionSwitchesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListCard isMuted={isMuted}>
        {PERMISSION_NAMES.map((name) => (
          <SwitchRow
            key={name}
            icon={PERMISSION_ICONS[name]}
            title={t(`team.permission.${name}.title`)}
            subtitle={t(`team.permission.${name}.hint`)}
            value={flags[name]}
            isDisabled={isDisabled}
            onChange={(isGranted) => onChange({ [name]: isGranted })}
          />
        ))}
      </ListCard>
      <Row gap={6} style={styles.note}>
        <Icon icon={Lock} size={14} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" style={styles.noteText}>
          {t("team.moneyNote")}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.tiny },
  noteText: { flex: 1 },
});
