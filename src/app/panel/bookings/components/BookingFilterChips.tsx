import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipScroller } from "@/components/Chip";
import { BOOKING_FILTERS, type BookingFilter, type BookingsByFilter } from "@/lib/bookings/list";

interface BookingFilterChipsProps {
  bookingsByFilter: BookingsByFilter;
  value: BookingFilter;
  onChange: (filter: BookingFilter) => void;
}

export function BookingFilterChips({
  bookingsByFilter,
  value,
  onChange,
}: BookingFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {BOOKING_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`bookings.list.filter.${filter}`)}
          count={bookingsByFilter[filter].length}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipScroller>
  );
}
