import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { useNow } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import type { Booking } from "@/lib/api/types";
import { isBookingActive } from "@/lib/bookings/status";
import { findChosenPackage, getOfferStatus, sortOffersByActivity } from "@/lib/offers/offers";
import { joinDetails } from "@/lib/text";

import { OFFER_STATUS_STYLES } from "../statusStyles";

/** The booking's latest offer, while it awaits the client's choice or that choice is not applied. */
export function BookingOfferBanner({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const now = useNow();
  const offers = sortOffersByActivity(useTable("offers"));
  const offer = offers.find(({ bookingId }) => bookingId === booking.id);
  if (!offer || !isBookingActive(booking, now)) return null;

  const status = getOfferStatus(offer, now);
  const hasUnappliedChoice = status === "chosen" && offer.chosenPackageId !== booking.packageId;
  if (status !== "sent" && !hasUnappliedChoice) return null;

  const { tone, icon } = OFFER_STATUS_STYLES[status];
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={joinDetails([t("offers.detail.title"), t(`offers.status.${status}`)])}
      message={t(`offers.statusMessage.${status}`, { name: findChosenPackage(offer)?.name ?? "" })}
      onPress={() => navigation.navigate("OfferDetail", { offerId: offer.id })}
    />
  );
}
