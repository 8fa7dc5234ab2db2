import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useSyncState } from "@/contexts/syncStates";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { joinDetails } from "@/lib/text";

interface HistoryHeaderProps {
  booking: Booking;
  /** Why the entries below could not be refreshed. */
  error: Error | null;
}

export function HistoryHeader({ booking, error }: HistoryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { formatDate } = useFormatters();
  const clientName = useClientName(booking.clientId);
  const hasUnsyncedChanges = useSyncState(booking.id) !== undefined;
  return (
    <Column>
      <Column gap={0} style={styles.title}>
        <AppText variant="display" numberOfLines={2}>
          {clientName}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails([
            t(`common.eventType.${booking.eventType}`),
            formatDate(booking.date, "weekdayDate"),
          ])}
        </AppText>
      </Column>
      {hasUnsyncedChanges && (
        <Banner
          tone="action"
          icon={CloudUpload}
          title={t("history.unsyncedChanges")}
          onPress={() => navigation.navigate("PendingChanges")}
        />
      )}
      <ErrorBanner error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { padding: spacing.tiny },
});
