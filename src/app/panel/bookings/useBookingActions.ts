import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import History from "lucide-react-native/icons/history";
import Hourglass from "lucide-react-native/icons/hourglass";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useCanAddPayment } from "@/app/panel/payments/useCanAddPayment";
import type { ButtonProps } from "@/components/Button";
import type { MenuAction } from "@/components/sheets/useActionMenu";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import type { Booking } from "@/lib/api/types";
import { listExtensions } from "@/lib/bookings/optionExpiry";
import { getEffectiveStatus, isBookingActive } from "@/lib/bookings/status";

import { useConfirmOption } from "./useConfirmOption";
import { useExtendOption } from "./useExtendOption";
import { useReinstateBooking } from "./useReinstateBooking";

interface BookingAction extends MenuAction, Pick<ButtonProps, "variant"> {
  isAvailable: boolean;
  isInFooter?: boolean;
}

interface BookingActions {
  footerActions: BookingAction[];
  menuActions: MenuAction[];
}

/** Returns the actions that the booking's status and the member's permissions allow. */
export function useBookingActions(booking: Booking): BookingActions {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canEditBooking, canCancelBooking } = usePermissions();
  const canAddPayment = useCanAddPayment(booking);
  const confirmOption = useConfirmOption(booking);
  const extendOption = useExtendOption(booking);
  const reinstateBooking = useReinstateBooking(booking);
  const now = useNow();
  const status = getEffectiveStatus(booking, now);
  const isOption = status === "option";
  const params = { bookingId: booking.id };

  const actions: BookingAction[] = [
    {
      title: t("bookings.actions.edit"),
      icon: Pencil,
      variant: "secondary",
      isAvailable: canEditBooking,
      isInFooter: !isOption,
      onPress: () => navigation.navigate("BookingForm", params),
    },
    {
      title: t("bookings.actions.extend"),
      icon: Hourglass,
      variant: "option",
      isAvailable: canEditBooking && listExtensions(booking, now).length > 0,
      isInFooter: true,
      onPress: extendOption,
    },
    {
      title: t("bookings.actions.confirm"),
      icon: Check,
      isAvailable: canEditBooking && isOption,
      isInFooter: true,
      onPress: () => void confirmOption(),
    },
    {
      title: t("bookings.actions.reinstate"),
      icon: RotateCcw,
      isAvailable: canEditBooking && status === "cancelled",
      isInFooter: true,
      onPress: reinstateBooking,
    },
    {
      title: t("payments.addPayment"),
      icon: Plus,
      isAvailable: canAddPayment,
      isInFooter: !isOption,
      onPress: () => navigation.navigate("PaymentForm", params),
    },
    {
      title: t("bookings.actions.openHistory"),
      icon: History,
      isAvailable: true,
      onPress: () => navigation.navigate("BookingHistory", params),
    },
    {
      title: t("bookings.actions.cancel"),
      icon: CalendarX,
      isDestructive: true,
      isAvailable: canCancelBooking && isBookingActive(booking, now),
      onPress: () => navigation.navigate("CancelBooking", params),
    },
  ];
  return {
    footerActions: actions.filter((action) => action.isAvailable && action.isInFooter),
    menuActions: actions.filter((action) => action.isAvailable && !action.isInFooter),
  };
}
