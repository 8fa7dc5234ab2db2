import CalendarDays from "lucide-react-native/icons/calendar-days";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { useTables } from "@/contexts/store";
import { useStatusTime } from "@/contexts/useStatusTime";
import { listWaitlists } from "@/lib/waitlist/entries";

import { WaitlistCard } from "./components/WaitlistCard";

export function WaitlistScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const waitlists = listWaitlists(useTables(), useStatusTime());
  const firstFree = waitlists.find(({ slotState }) => slotState.status === "free");
  const firstTaken = waitlists.find(({ slotState }) => slotState.status !== "free");

  return (
    <DrawerScreen title={t("waitlist.title")}>
      <ScreenList
        data={waitlists}
        renderItem={({ item: waitlist }) => (
          <Column>
            {waitlist === firstFree && <SectionTitle title={t("waitlist.freed")} isInset />}
            {waitlist === firstTaken && <SectionTitle title={t("waitlist.waiting")} isInset />}
            <WaitlistCard waitlist={waitlist} />
          </Column>
        )}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <EmptyState
            icon={ListOrdered}
            title={t("waitlist.emptyTitle")}
            message={t("waitlist.emptyMessage")}
            action={{
              label: t("waitlist.openCalendar"),
              icon: CalendarDays,
              onPress: () => navigation.navigate("Main", { screen: "Calendar" }),
            }}
          />
        }
      />
    </DrawerScreen>
  );
}
