import Check from "lucide-react-native/icons/check";
import Contact from "lucide-react-native/icons/contact";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";

import { type BookingDefaults, usePanelNavigation } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { useContactActions } from "@/app/panel/clients/useContactActions";
import { type MenuAction, useActionMenu } from "@/components/sheets/useActionMenu";
import { useConfirm } from "@/components/sheets/useConfirm";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { WaitlistEntry } from "@/lib/api/types";

export interface EntryOptions {
  entry: WaitlistEntry;
  isSlotFree: boolean;
  /** A sheet route is replaced by the screen that it opens. */
  isInSheet?: boolean;
}

interface EntryActions {
  canBook: boolean;
  openBookingForm: (status: BookingDefaults["status"]) => void;
  openMenu: () => void;
}

export function useEntryActions({ entry, isSlotFree, isInSheet }: EntryOptions): EntryActions {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canCreateBooking, canEditClients } = usePermissions();
  const showActionMenu = useActionMenu();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const name = useClientName(entry.clientId);
  const contactActions = useContactActions(useTable("clients").get(entry.clientId));
  const canBook = isSlotFree && canCreateBooking;

  function openBookingForm(status: BookingDefaults["status"]): void {
    const { hallId, date, session, clientId, eventType, guestCount, notes } = entry;
    const defaults = { hallId, date, session, clientId, eventType, guestCount, notes, status };
    if (isInSheet) navigation.replace("BookingForm", { defaults });
    else navigation.navigate("BookingForm", { defaults });
  }

  function openClient(): void {
    if (isInSheet) navigation.replace("ClientDetail", { clientId: entry.clientId });
    else navigation.navigate("ClientDetail", { clientId: entry.clientId });
  }

  async function removeEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("waitlist.removal.title"),
      message: t("waitlist.removal.message", { name }),
      confirmLabel: t("waitlist.removal.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveChanges(
      [{ entity: "waitlistEntries", op: "delete", recordId: entry.id, payload: null }],
      { successMessage: t("waitlist.removal.done") },
    );
  }

  function openMenu(): void {
    const actions: MenuAction[] = [
      ...contactActions,
      { icon: Contact, title: t("waitlist.openClient"), onPress: openClient },
    ];
    if (canBook) {
      actions.push(
        { icon: Hourglass, title: t("waitlist.hold"), onPress: () => openBookingForm("option") },
        { icon: Check, title: t("waitlist.book"), onPress: () => openBookingForm("booked") },
      );
    }
    if (canEditClients) {
      const title = t("waitlist.removal.action");
      actions.push({ icon: UserMinus, title, isDestructive: true, onPress: removeEntry });
    }
    showActionMenu(name, actions);
  }

  return { canBook, openBookingForm, openMenu };
}
