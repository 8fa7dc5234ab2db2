import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DatedBookingCard } from "@/app/panel/bookings/components/DatedBookingCard";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { ScrollIntoView } from "@/components/ScrollIntoView";
import type { Booking } from "@/lib/api/types";

const MAX_VISIBLE_COUNT = 20;

interface BlockingBookingsProps {
  bookings: readonly Booking[];
  /** What the user can do about them. */
  advice: string;
}

/** Lists the bookings that keep a form from being saved. Renders nothing if there are none. */
export function BlockingBookings({ bookings, advice }: BlockingBookingsProps): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = bookings.length - MAX_VISIBLE_COUNT;
  if (bookings.length === 0) return null;

  return (
    <>
      <ScrollIntoView>
        <Banner
          tone="danger"
          icon={CalendarX}
          title={t("halls.blocking.title", { count: bookings.length })}
          message={advice}
        />
      </ScrollIntoView>
      {bookings.slice(0, MAX_VISIBLE_COUNT).map((booking) => (
        <DatedBookingCard key={booking.id} booking={booking} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" color="secondaryText" align="center">
          {t("halls.blocking.more", { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}
