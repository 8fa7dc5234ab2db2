import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import FileUp from "lucide-react-native/icons/file-up";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DatedBookingCard } from "@/app/panel/bookings/components/DatedBookingCard";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { TextButton } from "@/components/TextButton";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { listComingUp } from "@/lib/availability/comingUp";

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
        <DatedBookingCard key={booking.id} booking={booking} />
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
