import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import FileUp from "lucide-react-native/icons/file-up";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { BookingCard } from "@/app/panel/bookings/components/BookingCard";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { TextButton } from "@/components/TextButton";
import { useNow, useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { listComingUp } from "@/lib/availability/comingUp";
import { getMonth, getYear } from "@/lib/months";

export function ComingUp({ hallId }: { hallId: string | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const bookings = useTable("bookings");
  const now = useNow();
  const nextBookings = useMemo(() => listComingUp(bookings, hallId, now), [bookings, hallId, now]);

  return (
    <>
      <SectionTitle title={t("calendar.comingUp.title")} isInset />
      {nextBookings.map((booking) => (
        <UpcomingBookingCard key={booking.id} booking={booking} />
      ))}
      {nextBookings.length === 0 ? (
        <NoBookingsCard isFirstUse={bookings.size === 0} />
      ) : (
        <TextButton
          label={t("calendar.comingUp.showAll")}
          onPress={() => navigation.navigate("Main", { screen: "Bookings" })}
        />
      )}
    </>
  );
}

/** The list has no month headings, so a card names its month and year unless they are the current ones. */
function UpcomingBookingCard({ booking }: { booking: Booking }): ReactNode {
  const { formatDate } = useFormatters();
  const today = useToday();
  const { date } = booking;
  return (
    <BookingCard
      booking={booking}
      date={getMonth(date) === getMonth(today) ? undefined : date}
      footer={
        getYear(date) !== getYear(today) && (
          <AppText variant="label" color="secondaryText">
            {formatDate(date, "weekdayDate")}
          </AppText>
        )
      }
    />
  );
}

function NoBookingsCard({ isFirstUse }: { isFirstUse: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canCreateBooking, canManageBusiness } = usePermissions();
  return (
    <Card>
      <ListRow
        icon={CalendarHeart}
        title={t(isFirstUse ? "calendar.comingUp.firstUseTitle" : "calendar.comingUp.emptyTitle")}
        subtitle={t(canCreateBooking ? "calendar.comingUp.bookHint" : "calendar.comingUp.viewHint")}
      />
      {isFirstUse && canManageBusiness && (
        <Button
          label={t("calendar.comingUp.import")}
          icon={FileUp}
          variant="tinted"
          onPress={() => navigation.navigate("Import")}
        />
      )}
    </Card>
  );
}
