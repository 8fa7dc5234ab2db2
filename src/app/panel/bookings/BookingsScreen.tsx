import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { BookingAmounts } from "@/app/panel/payments/components/BookingAmounts";
import { Button } from "@/components/Button";
import { SearchField } from "@/components/forms/SearchField";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { usePermissions } from "@/contexts/membership";
import { useDeferredTables } from "@/contexts/store";
import { useStatusTime } from "@/contexts/useStatusTime";
import {
  type BookingFilter,
  type BookingListRow,
  buildListRows,
  groupByFilter,
  searchBookings,
} from "@/lib/bookings/list";
import { indexClients } from "@/lib/clients/clientSearch";

import { BookingCard } from "./components/BookingCard";
import { BookingFilterChips } from "./components/BookingFilterChips";
import { BookingsEmptyState } from "./components/BookingsEmptyState";
import { MonthHeader } from "./components/MonthHeader";

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canCreateBooking } = usePermissions();
  const { bookings, clients } = useDeferredTables();
  const now = useStatusTime();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const [selectedFilter, setSelectedFilter] = useState<BookingFilter | null>(null);
  // Until the user picks a chip, a search also covers past and cancelled bookings.
  const filter = selectedFilter ?? (deferredQuery === "" ? "upcoming" : "all");
  const bookingsByFilter = useMemo(
    () => groupByFilter(searchBookings({ bookings, clients }, deferredQuery), now),
    [bookings, clients, deferredQuery, now],
  );
  const rows = useMemo(() => buildListRows(bookingsByFilter[filter]), [bookingsByFilter, filter]);
  const hasBookings = bookings.size > 0;

  return (
    <DrawerScreen
      title={t("navigation.Bookings")}
      toolbar={
        hasBookings && (
          <>
            <SearchField
              placeholder={t("bookings.list.search")}
              value={query}
              onChange={setQuery}
              onFocus={() => indexClients(clients)}
            />
            <BookingFilterChips
              bookingsByFilter={bookingsByFilter}
              value={filter}
              onChange={setSelectedFilter}
            />
          </>
        )
      }
      footer={
        canCreateBooking && (
          <Button
            label={t("bookings.list.add")}
            icon={Plus}
            isFlexible
            onPress={() => navigation.navigate("BookingForm", {})}
          />
        )
      }
    >
      <ScreenList
        // Each filter starts at the top of its list.
        key={filter}
        data={rows}
        renderItem={renderRow}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <BookingsEmptyState
            hasBookings={hasBookings}
            hasMatches={bookingsByFilter.all.length > 0}
            onShowAll={() => setSelectedFilter("all")}
          />
        }
      />
    </DrawerScreen>
  );
}

function renderRow({ item: row }: { item: BookingListRow }): ReactElement {
  if (row.kind === "month") {
    return <MonthHeader firstDate={row.firstDate} bookingCount={row.bookingCount} />;
  }
  return <BookingCard booking={row.booking} footer={<BookingAmounts booking={row.booking} />} />;
}
