import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useNow } from "@/contexts/clock";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { Booking } from "@/lib/api/types";
import { getSlotState, type Slot } from "@/lib/availability/slots";
import { isExpiryAfterEvent } from "@/lib/bookings/optionExpiry";

import { SlotSummary } from "./components/SlotSummary";

/** Returns a function that asks for confirmation, moves `booking` to `slot` and closes the screen. */
export function useMoveBooking(booking: Booking): (slot: Slot) => Promise<void> {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { localStore } = useSyncEngine();
  const { showError } = useToast();
  const now = useNow();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();

  function confirmMove(slot: Slot): Promise<boolean> {
    return confirm({
      title: t("availability.move.confirmTitle"),
      message: isExpiryAfterEvent({ ...booking, ...slot })
        ? t("availability.move.shortenedOptionMessage")
        : t("availability.move.confirmMessage"),
      confirmLabel: t("availability.move.confirm"),
      details: (
        <Card isMuted>
          <SlotSummary caption={t("availability.move.from")} slot={booking} tone="neutral" />
          <Divider />
          <SlotSummary caption={t("availability.move.to")} slot={slot} tone="booked" />
        </Card>
      ),
    });
  }

  return async (slot) => {
    if (!(await confirmMove(slot))) return;
    // Another member may have taken the slot while the confirmation was open.
    if (getSlotState(localStore.state.getState().tables, slot, now).status !== "free") {
      showError(t("errors.request.slot_conflict"));
      return;
    }
    const isSaved = await saveChanges(
      [{ entity: "bookings", op: "update", recordId: booking.id, payload: slot }],
      { successMessage: t("availability.move.saved") },
    );
    if (isSaved) navigation.goBack();
  };
}
