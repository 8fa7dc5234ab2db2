import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { ClientContactRow } from "@/app/panel/clients/components/ClientContactRow";
import { SummaryRow } from "@/app/panel/payments/components/SummaryRow";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { useNow } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import type { Offer } from "@/lib/api/types";
import { findChosenPackage, getOfferStatus, isOfferOpen } from "@/lib/offers/offers";

import { OFFER_STATUS_STYLES } from "../statusStyles";

export function OfferSummary({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { formatInstant } = useFormatters();
  const now = useNow();
  const status = getOfferStatus(offer, now);
  const { tone, icon } = OFFER_STATUS_STYLES[status];
  const { clientId, createdAt, chosenAt, revokedAt, expiresAt, showPrices } = offer;

  return (
    <Card>
      <ClientContactRow
        clientId={clientId}
        onPress={() => navigation.navigate("ClientDetail", { clientId })}
      />
      <Banner
        tone={tone}
        icon={icon}
        title={t(`offers.status.${status}`)}
        message={t(`offers.statusMessage.${status}`, {
          name: findChosenPackage(offer)?.name ?? "",
        })}
      />
      <SummaryRow label={t("offers.detail.sentAt")} value={formatInstant(createdAt, "shortDate")} />
      {chosenAt !== null && (
        <SummaryRow
          label={t("offers.detail.chosenAt")}
          value={formatInstant(chosenAt, "shortDate")}
        />
      )}
      <SummaryRow
        label={t(isOfferOpen(offer, now) ? "offers.detail.expiresAt" : "offers.detail.closedAt")}
        value={formatInstant(revokedAt ?? expiresAt, "shortDate")}
      />
      <SummaryRow
        label={t("offers.detail.prices")}
        value={t(showPrices ? "offers.detail.pricesShown" : "offers.detail.pricesHidden")}
      />
    </Card>
  );
}
