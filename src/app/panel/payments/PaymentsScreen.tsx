import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { DatedBookingCard } from "@/app/panel/bookings/components/DatedBookingCard";
import { Chip, ChipScroller } from "@/components/Chip";
import { Column } from "@/components/layout";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { useToday } from "@/contexts/clock";
import { useDeferredTables } from "@/contexts/store";
import { useStatusTime } from "@/contexts/useStatusTime";
import type { Booking } from "@/lib/api/types";
import { type Due, filterOverdue, listDues } from "@/lib/money/dues";
import { listUnpricedBookings } from "@/lib/money/overview";

import { DueCard } from "./components/DueCard";
import { EmptyDueList, LIST_NAMES, type ListName } from "./components/EmptyDueList";
import { EventMonthChart } from "./components/EventMonthChart";
import { ExportButton } from "./components/ExportButton";
import { HeldMoneyBanner } from "./components/HeldMoneyBanner";
import { TotalCards } from "./components/TotalCards";

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const tables = useDeferredTables();
  const now = useStatusTime();
  const today = useToday();
  const [listName, setListName] = useState<ListName>("due");
  const lists = useMemo(() => {
    const dues = listDues(tables, now);
    const unpriced = listUnpricedBookings(tables, now, today);
    return { due: dues, overdue: filterOverdue(dues, today), unpriced };
  }, [tables, now, today]);

  return (
    <DrawerScreen title={t("navigation.Payments")} headerAction={<ExportButton />}>
      <ScreenList<Due | Booking>
        data={lists[listName]}
        keyExtractor={(item) => ("booking" in item ? item.booking.id : item.id)}
        renderItem={({ item }) =>
          "booking" in item ? <DueCard due={item} /> : <DatedBookingCard booking={item} />
        }
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <Column>
            <HeldMoneyBanner />
            <TotalCards dues={lists.due} />
            <EventMonthChart />
            <ChipScroller>
              {LIST_NAMES.map((name) => (
                <Chip
                  key={name}
                  label={t(`payments.overview.lists.${name}`)}
                  count={lists[name].length}
                  isSelected={name === listName}
                  onPress={() => setListName(name)}
                />
              ))}
            </ChipScroller>
          </Column>
        }
        ListEmptyComponent={<EmptyDueList listName={listName} />}
      />
    </DrawerScreen>
  );
}
