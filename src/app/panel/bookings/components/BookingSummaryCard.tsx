import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { ClientContactRow } from "@/app/panel/clients/components/ClientContactRow";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { SectionTitle } from "@/components/SectionTitle";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useNow, useToday } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import { describeDayOffset } from "@/i18n/describeDayOffset";
import type { Booking } from "@/lib/api/types";
import { getEffectiveStatus } from "@/lib/bookings/status";
import { countDaysBetween } from "@/lib/dates";
import { joinDetails } from "@/lib/text";

import { STATUS_STYLES } from "../statusStyles";

import { BookingFacts } from "./BookingFacts";
import { BookingStatusBadge } from "./BookingStatusBadge";
import { StatusBanner } from "./StatusBanner";

export function BookingSummaryCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { formatDate } = useFormatters();
  const status = getEffectiveStatus(booking, useNow());
  const dayOffset = countDaysBetween(useToday(), booking.date);
  const { clientId } = booking;
  const title = joinDetails([
    t(`common.eventType.${booking.eventType}`),
    status !== "cancelled" && describeDayOffset(dayOffset),
  ]);

  return (
    <Card stripeColor={STATUS_STYLES[status].stripeColor}>
      <Column gap={spacing.small}>
        <Row justify="space-between">
          <SectionTitle title={title} />
          <BookingStatusBadge booking={booking} />
        </Row>
        <AppText role="heading" variant="display">
          {formatDate(booking.date, "weekdayDate")}
        </AppText>
        <BookingFacts booking={booking} />
      </Column>
      <StatusBanner booking={booking} />
      <Row gap={spacing.small} style={styles.dividerRow}>
        <Column isFlexible>
          <Divider />
        </Column>
        <SyncBadge recordId={booking.id} />
      </Row>
      <ClientContactRow
        clientId={clientId}
        onPress={() => navigation.navigate("ClientDetail", { clientId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row keeps room for the badge, so that the card does not resize while a change syncs.
  dividerRow: { minHeight: spacing.section, marginVertical: -spacing.tiny },
});
