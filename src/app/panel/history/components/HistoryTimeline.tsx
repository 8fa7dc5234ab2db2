import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Column } from "@/components/layout";
import { ScreenList } from "@/components/screen/ScreenList";
import { EmptyState, ErrorState, LoadingState } from "@/components/states";
import { getRequestFailure } from "@/lib/api/errors";
import type { Booking } from "@/lib/api/types";

import { useBookingHistory } from "../useBookingHistory";

import { HistoryEntryRow } from "./HistoryEntryRow";
import { HistoryHeader } from "./HistoryHeader";

export function HistoryTimeline({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const history = useBookingHistory(booking.id);
  const { data: entries, error } = history;

  if (!entries) {
    if (!error || history.isFetching) return <LoadingState />;
    return <ErrorState failure={getRequestFailure(error)} onRetry={history.refetch} />;
  }

  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => String(entry.id)}
      renderItem={({ item: entry }) => (
        <HistoryEntryRow entry={entry} isLast={entry === entries.at(-1)} />
      )}
      ListHeaderComponent={
        <HistoryHeader booking={booking} error={history.isRefetchError ? error : null} />
      }
      ListEmptyComponent={
        <EmptyState
          icon={History}
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
        />
      }
      ListFooterComponent={
        history.hasNextPage ? (
          <Column>
            <ErrorBanner error={history.isFetchNextPageError ? error : null} />
            <Button
              label={t("history.showOlder")}
              variant="secondary"
              onPress={history.fetchNextPage}
            />
          </Column>
        ) : null
      }
    />
  );
}
