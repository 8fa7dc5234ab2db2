import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useShareDocument } from "@/app/panel/documents/useShareDocument";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { useColors } from "@/contexts/theme";
import type { Booking } from "@/lib/api/types";
import { isBookingActive } from "@/lib/bookings/status";

export function ActionTiles({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { isOwner, canManageBusiness, canEditBooking } = usePermissions();
  const { shareDocument, isPreparing } = useShareDocument({ kind: "contract", booking });
  const isActive = isBookingActive(booking, useNow());
  const { id: bookingId, clientId } = booking;
  const hasClient = useTable("clients").has(clientId);
  const canSendOffer = canManageBusiness && isActive && hasClient;

  function openContractMenu(): void {
    const termsAction = {
      title: t("documents.terms.title"),
      icon: Pencil,
      onPress: () => navigation.navigate("ContractTerms"),
    };
    shareDocument(canManageBusiness ? [termsAction] : []);
  }

  return (
    <Row gap={spacing.small} align="stretch">
      {canSendOffer && (
        <Tile
          icon={Send}
          label={t("bookings.detail.sendOffer")}
          onPress={() => navigation.navigate("SendOffer", { bookingId, clientId })}
        />
      )}
      {isOwner && (
        <Tile
          icon={FileText}
          label={t("bookings.detail.contract")}
          isBusy={isPreparing}
          onPress={openContractMenu}
        />
      )}
      {canEditBooking && isActive && (
        <Tile
          icon={CalendarClock}
          label={t("bookings.detail.move")}
          onPress={() => navigation.navigate("MoveBooking", { bookingId })}
        />
      )}
      {!canSendOffer && (
        <Tile
          icon={History}
          label={t("bookings.actions.openHistory")}
          onPress={() => navigation.navigate("BookingHistory", { bookingId })}
        />
      )}
    </Row>
  );
}

interface TileProps {
  icon: LucideIcon;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function Tile({ icon, label, isBusy, onPress }: TileProps): ReactNode {
  const colors = useColors();
  return (
    <Card accessibilityLabel={label} onPress={isBusy ? undefined : onPress} style={styles.tile}>
      {isBusy ? <ActivityIndicator color={colors.action} /> : <Icon icon={icon} color="action" />}
      <AppText variant="label" color="action" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.gutter,
  },
});
