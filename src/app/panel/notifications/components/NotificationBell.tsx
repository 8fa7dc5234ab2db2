import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { radii, spacing } from "@/constants/theme";
import { useTable } from "@/contexts/store";
import { createStylesHook } from "@/contexts/theme";
import { listUnreadNotifications } from "@/lib/notifications/readState";

const MAX_SHOWN_COUNT = 9;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = usePanelNavigation();
  const unreadCount = listUnreadNotifications(useTable("notifications")).length;
  const hasUnread = unreadCount > 0;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={hasUnread ? t("notifications.bell", { unreadCount }) : t("notifications.title")}
        onPress={() => navigation.navigate("Notifications")}
      />
      {hasUnread && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="smallStrong" color="onDanger" align="center" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: "absolute",
    top: 2,
    right: 2,
    minWidth: 20,
    paddingHorizontal: spacing.tiny,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
    pointerEvents: "none",
  },
}));
