import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { SyncBanner } from "@/app/panel/sync/components/SyncBanner";
import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { Button } from "@/components/Button";
import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { listActiveHalls } from "@/lib/halls";

import { HallCard } from "./components/HallCard";

export function HallsScreen({ navigation }: PanelScreenProps<"Halls">): ReactNode {
  const { t } = useTranslation();
  const { canManageBusiness } = usePermissions();
  const halls = useTable("halls");
  const archivedHalls = [...halls.values()].filter((hall) => hall.archived);

  function openForm(hallId?: string): void {
    navigation.navigate("HallForm", { hallId });
  }

  return (
    <Screen
      title={t("halls.title")}
      toolbar={
        <>
          <TrialBanner />
          <SyncBanner />
        </>
      }
      footer={
        canManageBusiness && (
          <Button label={t("halls.add")} icon={Plus} isFlexible onPress={() => openForm()} />
        )
      }
    >
      <ScreenList
        data={[...listActiveHalls(halls), ...archivedHalls]}
        renderItem={({ item: hall }) => (
          <Column>
            {hall === archivedHalls[0] && <SectionTitle title={t("halls.archived")} isInset />}
            <HallCard
              hall={hall}
              onPress={canManageBusiness ? () => openForm(hall.id) : undefined}
            />
          </Column>
        )}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <EmptyState
            icon={Landmark}
            title={t("halls.emptyTitle")}
            message={t("halls.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
