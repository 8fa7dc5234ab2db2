import CalendarOff from "lucide-react-native/icons/calendar-off";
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
import { useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { listClosures } from "@/lib/closures/closures";

import { ClosureCard } from "./components/ClosureCard";

export function ClosuresScreen({ navigation }: PanelScreenProps<"Closures">): ReactNode {
  const { t } = useTranslation();
  const { canManageBusiness } = usePermissions();
  const today = useToday();
  const closures = listClosures(useTable("hallClosures"), today);
  const firstPastClosure = closures.find((closure) => closure.dateTo < today);

  return (
    <Screen
      title={t("closures.title")}
      toolbar={
        <>
          <TrialBanner />
          <SyncBanner />
        </>
      }
      footer={
        canManageBusiness && (
          <Button
            label={t("closures.add")}
            icon={Plus}
            isFlexible
            onPress={() => navigation.navigate("ClosureForm", {})}
          />
        )
      }
    >
      <ScreenList
        data={closures}
        renderItem={({ item: closure }) => (
          <Column>
            {closure === firstPastClosure && <SectionTitle title={t("closures.past")} isInset />}
            <ClosureCard closure={closure} />
          </Column>
        )}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarOff}
            title={t("closures.emptyTitle")}
            message={t("closures.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
