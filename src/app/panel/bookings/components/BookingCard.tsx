import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/layout";
import { type ColorName, spacing } from "@/constants/theme";
import { useClock } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import { useSyncState } from "@/contexts/syncStates";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { joinDetails } from "@/lib/text";

import { STATUS_STYLES } from "../statusStyles";

import { BookingStatusBadge } from "./BookingStatusBadge";

interface BookingCardProps {
  booking: Booking;
  /** Shown as day and month, instead of the event's day and weekday. */
  date?: string;
  /** Replaces the client's name. */
  title?: string;
  /** Replaces the line with the event type, session and hall. */
  details?: string;
  /** Replaces the status badge. */
  trailing?: ReactNode;
  stripeColor?: ColorName;
  /** A line under the details. */
  footer?: ReactNode;
}

/** A booking in a list, with its sync state. It opens the booking's detail. */
export function BookingCard({
  booking,
  date,
  title,
  details,
  trailing,
  stripeColor,
  footer,
}: BookingCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { formatDate } = useFormatters();
  const status = useClock((now) => getEffectiveStatus(booking, now));
  const clientName = useClientName(booking.clientId);
  const isSynced = useSyncState(booking.id) === undefined;
  const halls = useTable("halls");
  const eventDetails = joinDetails([
    t(`common.eventType.${booking.eventType}`),
    t(`common.session.${booking.session}`),
    halls.size > 1 && halls.get(booking.hallId)?.name,
  ]);

  return (
    <Card
      stripeColor={stripeColor ?? STATUS_STYLES[status].stripeColor}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
      style={styles.card}
    >
      <Row gap={spacing.gutter}>
        <Column gap={0} align="center" style={styles.date}>
          <AppText variant="title">{formatDate(date ?? booking.date, "day")}</AppText>
          <AppText variant="small" color="secondaryText">
            {date ? formatDate(date, "shortMonth") : formatDate(booking.date, "shortWeekday")}
          </AppText>
        </Column>
        <Column gap={spacing.tiny} isFlexible>
          <Row gap={spacing.small}>
            <Column gap={2} isFlexible>
              <Row gap={spacing.small}>
                <Column isFlexible>
                  <AppText variant="subheading" numberOfLines={2}>
                    {title ?? clientName}
                  </AppText>
                </Column>
                {trailing === undefined && <BookingStatusBadge booking={booking} />}
              </Row>
              <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                {details ?? eventDetails}
              </AppText>
            </Column>
            {trailing}
          </Row>
          {footer}
          {!isSynced && (
            <Row>
              <SyncBadge recordId={booking.id} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap },
  date: { minWidth: 30 },
});
