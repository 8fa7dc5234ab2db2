import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/Screen";
import { EmptyState, MissingRecordState } from "@/components/states";
import { useLocalState, useTable } from "@/contexts/store";

import { HistoryTimeline } from "./components/HistoryTimeline";

export function BookingHistoryScreen({
  route,
  navigation,
}: PanelScreenProps<"BookingHistory">): ReactNode {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const booking = useTable("bookings").get(bookingId);
  const isOnServer = useLocalState((state) => state.serverTables.bookings.has(bookingId));

  return (
    <Screen title={t("history.title")}>
      {!booking && <MissingRecordState onBack={() => navigation.goBack()} />}
      {booking && !isOnServer && (
        <EmptyState
          icon={CloudUpload}
          title={t("history.unsyncedTitle")}
          message={t("history.unsyncedMessage")}
        />
      )}
      {booking && isOnServer && <HistoryTimeline booking={booking} />}
    </Screen>
  );
}
