import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { Client } from "@/lib/api/types";
import { joinDetails } from "@/lib/text";

import { useClientBookings } from "../useClientBookings";

import { ClientIdentity } from "./ClientIdentity";

/** Memoized, because the list renders again on every keystroke of a search. */
export const ClientCard = memo(function ClientCard({ client }: { client: Client }): ReactNode {
  const navigation = usePanelNavigation();
  return (
    <Card
      onPress={() => navigation.navigate("ClientDetail", { clientId: client.id })}
      style={styles.card}
    >
      <Row gap={spacing.gutter}>
        <Avatar name={client.name} />
        <ClientIdentity client={client}>
          <Column gap={spacing.tiny} align="flex-start">
            <NearestEvent clientId={client.id} />
            <SyncBadge recordId={client.id} />
          </Column>
        </ClientIdentity>
      </Row>
    </Card>
  );
});

function NearestEvent({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { upcoming, past } = useClientBookings(clientId);
  const booking = upcoming[0] ?? past[0];
  if (!booking) return null;

  const event = joinDetails([
    formatDate(booking.date, "shortDate"),
    t(`common.eventType.${booking.eventType}`),
  ]);
  return upcoming.length > 0 ? (
    <AppText variant="label" color="action" numberOfLines={1}>
      {t("clients.nextEvent", { event })}
    </AppText>
  ) : (
    <AppText variant="caption" color="secondaryText" numberOfLines={1}>
      {t("clients.lastEvent", { event })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap },
});
