import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { BookingCard } from "@/app/panel/bookings/components/BookingCard";
import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { Button } from "@/components/Button";
import { OfflineBanner } from "@/components/OfflineBanner";
import { SectionTitle } from "@/components/SectionTitle";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTables } from "@/contexts/store";
import type { Offer } from "@/lib/api/types";
import {
  findChosenPackage,
  getOfferStatus,
  isOfferOpen,
  listPackagesChosenFirst,
} from "@/lib/offers/offers";

import { useOfferLink } from "../useOfferLink";

import { ChoiceButton } from "./ChoiceButton";
import { OfferActions } from "./OfferActions";
import { OfferMenuButton } from "./OfferMenuButton";
import { OfferSummary } from "./OfferSummary";
import { OfferedCard } from "./OfferedCard";
import { SendButtons } from "./SendButtons";

export function OfferDetail({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  const { bookings, clients } = useTables();
  const { sendLink } = useOfferLink();
  const now = useNow();
  const status = getOfferStatus(offer, now);
  const chosenPackage = findChosenPackage(offer);
  const booking = bookings.get(offer.bookingId ?? "");

  function renewOffer(): void {
    const { clientId, packageIds } = offer;
    navigation.navigate("SendOffer", { clientId, bookingId: booking?.id, packageIds });
  }

  function renderMainAction(): ReactNode {
    if (status === "sent") {
      return (
        <SendButtons
          messageLabel={t("offers.detail.resend")}
          hasPhone={Boolean(clients.get(offer.clientId)?.phone)}
          onSend={(channel) => sendLink(offer, channel)}
        />
      );
    }
    if (!canManageBusiness || !clients.has(offer.clientId)) return null;
    if (status === "chosen" && chosenPackage)
      return <ChoiceButton offer={offer} chosenPackage={chosenPackage} />;
    return <Button label={t("offers.detail.renew")} icon={Send} isFlexible onPress={renewOffer} />;
  }

  return (
    <Screen
      title={t("offers.detail.title")}
      headerAction={<OfferMenuButton offer={offer} onRenew={renewOffer} />}
      toolbar={
        <>
          <TrialBanner />
          <OfflineBanner title={t("offers.detail.offline")} />
        </>
      }
      footer={renderMainAction()}
    >
      <ScreenScroll refreshControl={<SyncRefreshControl />}>
        <OfferSummary offer={offer} />
        {booking && <BookingCard booking={booking} date={booking.date} />}
        <OfferActions offer={offer} isOpen={isOfferOpen(offer, now)} />
        <SectionTitle title={t("offers.detail.cards")} isInset />
        {listPackagesChosenFirst(offer).map((offerPackage) => (
          <OfferedCard
            key={offerPackage.id}
            content={offerPackage}
            language={offer.language}
            isChosen={offerPackage === chosenPackage}
          />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
