import CalendarX from "lucide-react-native/icons/calendar-x";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";

import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { useListProps } from "@/components/screen/useListProps";
import { EmptyState } from "@/components/states";
import { spacing } from "@/constants/theme";
import { useTable } from "@/contexts/store";
import type { Availability } from "@/lib/availability/search";
import { groupBy } from "@/lib/collections";
import { listActiveHalls } from "@/lib/halls";
import { getYear } from "@/lib/months";

import { useHallPage } from "../useHallPage";

import { GridHeader } from "./GridHeader";
import { GridRow } from "./GridRow";
import type { SlotSelectionProps } from "./SlotButton";

interface AvailabilityGridProps extends SlotSelectionProps {
  /** Scrolls with the grid, above it. */
  header: ReactNode;
  availability: Availability;
}

/** A screen's scrolling content: a row for each day and a column for each hall. */
export function AvailabilityGrid({
  header,
  availability: { halls, days, freeSlots },
  ...selectionProps
}: AvailabilityGridProps): ReactNode {
  const { t } = useTranslation();
  const listProps = useListProps();
  const hallPage = useHallPage(halls);
  const daysByYear = groupBy(halls.length > 0 ? days : [], (day) => getYear(day.date));
  const sections = [...daysByYear].map(([year, data]) => ({ key: year, data }));

  return (
    <SectionList
      {...listProps}
      sections={sections}
      keyExtractor={(day) => day.date}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          {sections.length > 0 && (
            <SectionTitle
              title={t("availability.freeSessionCount", { count: freeSlots.length })}
              isInset
            />
          )}
        </Column>
      }
      renderSectionHeader={({ section }) => <GridHeader year={section.key} hallPage={hallPage} />}
      renderItem={({ item: day, section }) => (
        <GridRow
          day={day}
          halls={hallPage.visibleHalls}
          isLast={day === section.data.at(-1)}
          {...selectionProps}
        />
      )}
      ListEmptyComponent={<NoResultsState hasHalls={halls.length > 0} />}
      stickySectionHeadersEnabled
      windowSize={5}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
    />
  );
}

function NoResultsState({ hasHalls }: { hasHalls: boolean }): ReactNode {
  const { t } = useTranslation();
  const [largestHall] = listActiveHalls(useTable("halls"));
  return hasHalls ? (
    <EmptyState
      icon={CalendarX}
      title={t("availability.noDaysTitle")}
      message={t("availability.noResultsMessage")}
    />
  ) : (
    <EmptyState
      icon={Users}
      title={t("availability.tooManyGuestsTitle")}
      message={t("availability.tooManyGuestsMessage", { capacity: largestHall?.capacity ?? 0 })}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.gap },
});
