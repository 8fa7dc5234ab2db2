import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { useTable } from "@/contexts/store";
import { listNotifications } from "@/lib/notifications/readState";

import { NotificationCard } from "./components/NotificationCard";
import { useMarkAsRead } from "./useMarkAsRead";

export function NotificationsScreen({ navigation }: PanelScreenProps<"Notifications">): ReactNode {
  const { t } = useTranslation();
  const notifications = listNotifications(useTable("notifications"));
  const previouslyReadIds = useMarkAsRead();

  return (
    <Screen title={t("notifications.title")}>
      <ScreenList
        data={notifications}
        renderItem={({ item }) => (
          <NotificationCard notification={item} isNew={!previouslyReadIds.has(item.id)} />
        )}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            action={{
              label: t("notifications.openSettings"),
              variant: "secondary",
              onPress: () => navigation.popTo("Main", { screen: "Settings" }),
            }}
          />
        }
      />
    </Screen>
  );
}
