import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { useActionMenu } from "@/components/sheets/useActionMenu";
import { useDeferredTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { useStatusTime } from "@/contexts/useStatusTime";
import { listUndecidedRefunds } from "@/lib/money/overview";
import { joinDetails } from "@/lib/text";

/** The menu is not virtualised. Each decision makes room in it for another booking. */
const MAX_MENU_BOOKING_COUNT = 30;

/** Leads to the cancelled bookings whose money the owner has neither refunded nor kept. */
export function HeldMoneyBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const navigation = usePanelNavigation();
  const showActionMenu = useActionMenu();
  const tables = useDeferredTables();
  const undecidedRefunds = listUndecidedRefunds(tables, useStatusTime());
  const heldAmount = undecidedRefunds.reduce((sum, { summary }) => sum + summary.paidAmount, 0);
  const question = t("payments.refund.undecided");
  if (undecidedRefunds.length === 0) return null;

  function openBookings(): void {
    const actions = undecidedRefunds
      .slice(0, MAX_MENU_BOOKING_COUNT)
      .map(({ booking, summary }) => ({
        title: joinDetails([
          tables.clients.get(booking.clientId)?.name ?? t("common.erasedClient"),
          formatDate(booking.date, "shortDate"),
          t(`common.session.${booking.session}`),
        ]),
        subtitle: t("payments.refund.heldAmount", { amount: formatAmount(summary.paidAmount) }),
        icon: Undo2,
        onPress: () => navigation.navigate("BookingDetail", { bookingId: booking.id }),
      }));
    if (actions.length === 1) actions[0]?.onPress();
    else showActionMenu(question, actions);
  }

  return (
    <Banner
      tone="option"
      icon={Undo2}
      title={t("payments.overview.heldBanner", { count: undecidedRefunds.length })}
      message={joinDetails([formatAmount(heldAmount), question])}
      onPress={openBookings}
    />
  );
}
