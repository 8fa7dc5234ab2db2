import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useMoneySummary } from "@/app/panel/payments/useMoneySummary";
import { useConfirm } from "@/components/sheets/useConfirm";
import { usePermissions } from "@/contexts/membership";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { Booking } from "@/lib/api/types";
import { buildStatusChange } from "@/lib/bookings/changes";

/** Returns a function that confirms an option, then offers the owner its price or deposit sheet. */
export function useConfirmOption(booking: Booking): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { isOwner } = usePermissions();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const { totalAmount, paidAmount } = useMoneySummary(booking.id);

  function openMoneySheet(): void {
    const params = { bookingId: booking.id };
    if (totalAmount === null) navigation.navigate("BookingPrice", params);
    else if (totalAmount > 0 && paidAmount === 0) navigation.navigate("PaymentForm", params);
  }

  return async () => {
    const isConfirmed = await confirm({
      title: t("bookings.confirm.title"),
      message: t("bookings.confirm.message"),
      confirmLabel: t("bookings.confirm.submit"),
    });
    if (!isConfirmed) return;
    const isSaved = await saveChanges([buildStatusChange(booking, { status: "booked" })], {
      successMessage: t("bookings.confirm.saved"),
    });
    if (isSaved && isOwner) openMoneySheet();
  };
}
