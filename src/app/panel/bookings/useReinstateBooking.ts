import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useActionMenu } from "@/components/sheets/useActionMenu";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useNow, useToday } from "@/contexts/clock";
import { useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { Booking } from "@/lib/api/types";
import { getSlotState } from "@/lib/availability/slots";
import { buildStatusChange, type StatusFields } from "@/lib/bookings/changes";
import { clampExpiryDate, getDefaultExpiryDate } from "@/lib/bookings/optionExpiry";
import { isOptionExpired } from "@/lib/bookings/status";
import { getEndOfDay } from "@/lib/dates";

/** Returns a function that reinstates a cancelled booking, in another slot if its own is gone. */
export function useReinstateBooking(booking: Booking): () => void {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { formatInstant } = useFormatters();
  const openMenu = useActionMenu();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const tables = useTables();
  const today = useToday();
  const now = useNow();

  function saveStatus(fields: StatusFields): void {
    void saveChanges([buildStatusChange(booking, fields)], {
      successMessage: t("bookings.reinstate.saved"),
    });
  }

  function chooseStatus(): void {
    const optionExpiresAt = getEndOfDay(clampExpiryDate(getDefaultExpiryDate(today), booking.date));
    openMenu(t("bookings.actions.reinstate"), [
      {
        title: t("bookings.reinstate.asOption"),
        subtitle: t("bookings.detail.heldUntil", {
          instant: formatInstant(optionExpiresAt, "dayMonth"),
        }),
        icon: Hourglass,
        onPress: () => saveStatus({ status: "option", optionExpiresAt }),
      },
      {
        title: t("bookings.reinstate.asBooked"),
        icon: Check,
        onPress: () => saveStatus({ status: "booked" }),
      },
    ]);
  }

  async function chooseOtherSlot(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("bookings.reinstate.unavailableTitle"),
      message: t("bookings.reinstate.unavailableMessage"),
      confirmLabel: t("bookings.reinstate.chooseSlot"),
    });
    if (!isConfirmed) return;
    const status = isOptionExpired(booking, now) ? "option" : "booked";
    navigation.navigate("BookingForm", { bookingId: booking.id, defaults: { status } });
  }

  return () => {
    const isSlotFree =
      booking.date >= today && getSlotState(tables, booking, now).status === "free";
    if (isSlotFree) chooseStatus();
    else void chooseOtherSlot();
  };
}
