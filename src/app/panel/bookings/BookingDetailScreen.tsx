import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { BookingOfferBanner } from "@/app/panel/offers/components/BookingOfferBanner";
import { BalanceCard } from "@/app/panel/payments/components/BalanceCard";
import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { SlotWaitlist } from "@/app/panel/waitlist/components/SlotWaitlist";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { NotesCard } from "@/components/NotesCard";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { useActionMenu } from "@/components/sheets/useActionMenu";
import { MissingRecordState } from "@/components/states";
import { useTable } from "@/contexts/store";
import type { Booking } from "@/lib/api/types";

import { ActionTiles } from "./components/ActionTiles";
import { BookingSummaryCard } from "./components/BookingSummaryCard";
import { FailedChangeBanner } from "./components/FailedChangeBanner";
import { useBookingActions } from "./useBookingActions";

export function BookingDetailScreen({
  route,
  navigation,
}: PanelScreenProps<"BookingDetail">): ReactNode {
  const { t } = useTranslation();
  const booking = useTable("bookings").get(route.params.bookingId);
  if (booking) return <BookingDetail booking={booking} />;
  return (
    <Screen title={t("bookings.detail.title")}>
      <MissingRecordState onBack={() => navigation.goBack()} />
    </Screen>
  );
}

function BookingDetail({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const openMenu = useActionMenu();
  const clientName = useClientName(booking.clientId);
  const { footerActions, menuActions } = useBookingActions(booking);
  const buttons = footerActions.map(({ title, icon, variant, onPress }) => (
    <Button key={title} label={title} icon={icon} variant={variant} isFlexible onPress={onPress} />
  ));

  return (
    <Screen
      title={t("bookings.detail.title")}
      headerAction={
        <IconButton
          icon={Ellipsis}
          label={t("common.moreActions")}
          onPress={() => openMenu(clientName, menuActions)}
        />
      }
      footer={buttons.length > 0 && buttons}
    >
      <ScreenScroll refreshControl={<SyncRefreshControl />}>
        <TrialBanner />
        <FailedChangeBanner bookingId={booking.id} />
        <BookingSummaryCard booking={booking} />
        <BookingOfferBanner booking={booking} />
        <BalanceCard booking={booking} />
        <ActionTiles booking={booking} />
        <NotesCard notes={booking.notes} />
        <SlotWaitlist slot={booking} />
      </ScreenScroll>
    </Screen>
  );
}
