import ClipboardList from "lucide-react-native/icons/clipboard-list";
import ListFilter from "lucide-react-native/icons/list-filter";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/states";

interface BookingsEmptyStateProps {
  hasBookings: boolean;
  /** Whether the search matches bookings outside the selected filter. */
  hasMatches: boolean;
  onShowAll: () => void;
}

export function BookingsEmptyState({
  hasBookings,
  hasMatches,
  onShowAll,
}: BookingsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  if (!hasBookings) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={t("bookings.list.emptyTitle")}
        message={t("bookings.list.emptyMessage")}
      />
    );
  }
  if (!hasMatches) {
    return (
      <EmptyState
        icon={SearchX}
        title={t("bookings.list.noResultsTitle")}
        message={t("bookings.list.noResultsMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon={ListFilter}
      title={t("bookings.list.emptyFilterTitle")}
      message={t("bookings.list.emptyFilterMessage")}
      action={{ label: t("common.showAll"), variant: "secondary", onPress: onShowAll }}
    />
  );
}
