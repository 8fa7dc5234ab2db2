import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { CalendarReminders } from "@/app/panel/notifications/components/CalendarReminders";
import { NotificationBell } from "@/app/panel/notifications/components/NotificationBell";
import { HallChips } from "@/components/HallChips";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { useBusiness } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { listActiveHalls } from "@/lib/halls";

import { CalendarFooter } from "./components/CalendarFooter";
import { ComingUp } from "./components/ComingUp";
import { MonthCard } from "./components/MonthCard";
import { NoHallState } from "./components/NoHallState";
import { useCalendarSelection } from "./useCalendarSelection";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const business = useBusiness();
  const activeHalls = listActiveHalls(useTable("halls"));
  const { month, hallId, halls, setMonth, setHallId } = useCalendarSelection(activeHalls);
  const hasHalls = activeHalls.length > 0;
  const openDay = useCallback(
    (date: string) => navigation.navigate("Day", { date, hallId }),
    [navigation, hallId],
  );

  return (
    <DrawerScreen
      title={business.name}
      headerAction={
        <Row gap={0}>
          <IconButton
            icon={CalendarSearch}
            label={t("navigation.FindDate")}
            onPress={() => navigation.navigate("Main", { screen: "FindDate" })}
          />
          <NotificationBell />
        </Row>
      }
      toolbar={
        activeHalls.length > 1 && (
          <HallChips halls={activeHalls} hallId={hallId} onChange={setHallId} />
        )
      }
      footer={hasHalls && <CalendarFooter hallId={hallId} />}
    >
      <ScreenScroll refreshControl={<SyncRefreshControl />}>
        {hasHalls ? (
          <>
            <MonthCard month={month} halls={halls} onMonthChange={setMonth} onDayPress={openDay} />
            <CalendarReminders />
            <ComingUp hallId={hallId} />
          </>
        ) : (
          <NoHallState />
        )}
      </ScreenScroll>
    </DrawerScreen>
  );
}
