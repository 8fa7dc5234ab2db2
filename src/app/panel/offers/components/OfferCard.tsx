import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useNow } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import type { Offer } from "@/lib/api/types";
import { getBusinessDate } from "@/lib/dates";
import { findChosenPackage, getOfferStatus, isOfferOpen } from "@/lib/offers/offers";
import { joinDetails } from "@/lib/text";

import { OFFER_STATUS_STYLES } from "../statusStyles";

export function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const clientName = useClientName(offer.clientId);
  const status = getOfferStatus(offer, now);
  const chosenPackage = findChosenPackage(offer);
  const { tone, stripeColor, icon } = OFFER_STATUS_STYLES[status];
  const sentDate = formatDate(getBusinessDate(offer.createdAt), "shortDate");
  const expiryDate = formatDate(getBusinessDate(offer.expiresAt), "shortDayMonth");

  return (
    <Card
      stripeColor={stripeColor}
      onPress={() => navigation.navigate("OfferDetail", { offerId: offer.id })}
      style={styles.card}
    >
      <Row>
        <AppText variant="subheading" numberOfLines={1} style={styles.name}>
          {clientName}
        </AppText>
        <Badge tone={tone} icon={icon} label={t(`offers.status.${status}`)} />
      </Row>
      {chosenPackage ? (
        <AppText variant="bodyStrong" color="bookedText" numberOfLines={2}>
          {t("offers.statusMessage.chosen", { name: chosenPackage.name })}
        </AppText>
      ) : (
        <AppText numberOfLines={2}>{offer.packages.map(({ name }) => name).join(", ")}</AppText>
      )}
      <AppText variant="caption" color="secondaryText">
        {joinDetails([
          t("offers.list.sentOn", { date: sentDate }),
          isOfferOpen(offer, now) && t("offers.list.openUntil", { date: expiryDate }),
        ])}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  name: { flex: 1 },
});
