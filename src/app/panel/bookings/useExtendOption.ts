import Calendar from "lucide-react-native/icons/calendar";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { useDatePicker } from "@/components/forms/useDatePicker";
import { useActionMenu } from "@/components/sheets/useActionMenu";
import { useNow } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { Booking } from "@/lib/api/types";
import { buildStatusChange } from "@/lib/bookings/changes";
import { listExtensions } from "@/lib/bookings/optionExpiry";
import { getEndOfDay } from "@/lib/dates";

/** Returns a function that asks for an option's new last day and saves it. */
export function useExtendOption(booking: Booking): () => void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openMenu = useActionMenu();
  const openDatePicker = useDatePicker();
  const saveChanges = useSaveChanges();
  const extensions = listExtensions(booking, useNow());
  const title = t("bookings.actions.extend");

  function saveExpiry(expiryDate: string): void {
    const change = buildStatusChange(booking, { optionExpiresAt: getEndOfDay(expiryDate) });
    void saveChanges([change], { successMessage: t("bookings.extend.saved") });
  }

  function pickExpiryDate(): void {
    const minimumDate = extensions[0]?.expiryDate ?? booking.date;
    openDatePicker({
      label: title,
      initialDate: minimumDate,
      minimumDate,
      maximumDate: booking.date,
      onSelect: saveExpiry,
    });
  }

  return () =>
    openMenu(title, [
      ...extensions.map(({ dayCount, expiryDate }) => ({
        title: t("bookings.extend.byDays", { count: dayCount }),
        subtitle: formatDate(expiryDate, "weekdayDayMonth"),
        icon: Hourglass,
        onPress: () => saveExpiry(expiryDate),
      })),
      { title: t("bookings.extend.pickDate"), icon: Calendar, onPress: pickExpiryDate },
    ]);
}
