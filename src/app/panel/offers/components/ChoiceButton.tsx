import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { describeSlot } from "@/app/panel/halls/describeSlot";
import { Button } from "@/components/Button";
import { type MenuAction, useActionMenu } from "@/components/sheets/useActionMenu";
import { useNow } from "@/contexts/clock";
import { useDialog } from "@/contexts/dialog";
import { useTables } from "@/contexts/store";
import type { Booking, Offer } from "@/lib/api/types";
import { isBookingActive } from "@/lib/bookings/status";
import { listOfferBookings } from "@/lib/offers/choice";
import type { OfferPackage } from "@/lib/offers/offers";

import { ApplyChoiceSheet } from "./ApplyChoiceSheet";

interface ChoiceButtonProps {
  offer: Offer;
  chosenPackage: OfferPackage;
}

/** The owner's next step after the client has chosen a package. */
export function ChoiceButton({ offer, chosenPackage }: ChoiceButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { showDialog } = useDialog();
  const showMenu = useActionMenu();
  const tables = useTables();
  const now = useNow();
  const packageId = chosenPackage.id;
  const bookings = listOfferBookings(offer, tables.bookings, now);

  const startAction: MenuAction = {
    icon: CalendarPlus,
    title: t("offers.apply.startBooking"),
    onPress: () =>
      navigation.navigate("BookingForm", { defaults: { clientId: offer.clientId, packageId } }),
  };

  function showApplySheet(booking: Booking): void {
    showDialog(<ApplyChoiceSheet booking={booking} chosenPackage={chosenPackage} />);
  }

  /** An offer without a booking of its own may be for any of the client's events, or a new one. */
  function selectBooking(): void {
    const ownBooking = bookings.find(({ id }) => id === offer.bookingId);
    const bookingActions = bookings.map((booking) => ({
      icon: CalendarCheck,
      title: describeSlot(booking, tables),
      subtitle: t(`common.eventType.${booking.eventType}`),
      onPress: () => showApplySheet(booking),
    }));
    if (ownBooking) showApplySheet(ownBooking);
    else showMenu(t("offers.apply.title"), [...bookingActions, startAction]);
  }

  function getNextAction(): MenuAction {
    const finalBooking = bookings.find(
      (booking) => booking.packageId === packageId || !isBookingActive(booking, now),
    );
    if (finalBooking) {
      return {
        icon: CalendarCheck,
        title: t("offers.apply.openBooking"),
        // `pop` returns to the detail that opened this offer, instead of stacking a second one.
        onPress: () =>
          navigation.navigate("BookingDetail", { bookingId: finalBooking.id }, { pop: true }),
      };
    }
    if (tables.packages.get(packageId)?.archived) {
      return {
        icon: ArchiveRestore,
        title: t("offers.apply.openArchived"),
        onPress: () => navigation.navigate("PackageEditor", { packageId }),
      };
    }
    if (bookings.length === 0) return startAction;
    return { icon: CalendarCheck, title: t("offers.apply.title"), onPress: selectBooking };
  }

  const { icon, title, onPress } = getNextAction();
  return <Button label={title} icon={icon} isFlexible onPress={onPress} />;
}
