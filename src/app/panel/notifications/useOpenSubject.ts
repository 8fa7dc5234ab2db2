import { usePanelNavigation } from "@/app/navigation/routes";
import type { NotificationSubject } from "@/lib/notifications/subjects";

/** Returns a function that opens the record that a notification is about. */
export function useOpenSubject(): (subject: NotificationSubject) => void {
  const navigation = usePanelNavigation();

  return ({ entity, record }) => {
    if (entity === "offers") navigation.navigate("OfferDetail", { offerId: record.id });
    else if (entity === "bookings") navigation.navigate("BookingDetail", { bookingId: record.id });
    else navigation.navigate("Day", { date: record.date, hallId: record.hallId });
  };
}
