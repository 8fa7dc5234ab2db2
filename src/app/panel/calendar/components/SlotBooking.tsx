import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { EventCaption } from "@/app/panel/bookings/components/EventCaption";
import { useClientName } from "@/app/panel/clients/useClientName";
import { BookingAmounts } from "@/app/panel/payments/components/BookingAmounts";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useNow } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { isOptionExpiring } from "@/lib/bookings/status";

export function SlotBooking({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const navigation = usePanelNavigation();
  const clientName = useClientName(booking.clientId);
  const isExpiring = isOptionExpiring(booking, useNow());
  const { eventType, guestCount, status, optionExpiresAt } = booking;

  return (
    <Touchable
      onPress={() => navigation.replace("BookingDetail", { bookingId: booking.id })}
      style={styles.booking}
    >
      <Row gap={spacing.gutter}>
        <Avatar name={clientName} />
        <Column gap={0} isFlexible>
          <AppText variant="subheading" numberOfLines={2}>
            {clientName}
          </AppText>
          <EventCaption eventType={eventType} guestCount={guestCount} />
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      {status === "option" && optionExpiresAt !== null && (
        <AppText variant="label" color={isExpiring ? "danger" : "optionText"}>
          {t("bookings.detail.heldUntil", { instant: formatInstant(optionExpiresAt, "dayMonth") })}
        </AppText>
      )}
      <BookingAmounts booking={booking} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  booking: { gap: spacing.small },
});
