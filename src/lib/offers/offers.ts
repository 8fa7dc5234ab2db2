import type { Offer, Schemas } from "@/lib/api/types";
import { memoizeByIdentity } from "@/lib/collections";
import { compareKeys } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

export const OFFER_STATUSES = ["sent", "chosen", "expired", "revoked"] as const;

export type OfferStatus = (typeof OFFER_STATUSES)[number];
export type OfferPackage = Schemas["OfferPackage"];

/** Whether the client's link still opens. */
export function isOfferOpen(offer: Offer, now: number): boolean {
  return offer.revokedAt === null && Date.parse(offer.expiresAt) > now;
}

/** An offer stays "chosen" after its link has expired. */
export function getOfferStatus(offer: Offer, now: number): OfferStatus {
  if (offer.revokedAt !== null) return "revoked";
  if (offer.chosenPackageId !== null) return "chosen";
  return isOfferOpen(offer, now) ? "sent" : "expired";
}

export function findChosenPackage(offer: Offer): OfferPackage | undefined {
  return offer.packages.find(({ id }) => id === offer.chosenPackageId);
}

export function listPackagesChosenFirst(offer: Offer): OfferPackage[] {
  const chosenPackage = findChosenPackage(offer);
  const otherPackages = offer.packages.filter((offerPackage) => offerPackage !== chosenPackage);
  return chosenPackage ? [chosenPackage, ...otherPackages] : otherPackages;
}

/** Puts the offer that was sent or answered last first. */
export const sortOffersByActivity = memoizeByIdentity((offers: Tables["offers"]) =>
  [...offers.values()].sort((first, second) =>
    compareKeys(second.chosenAt ?? second.createdAt, first.chosenAt ?? first.createdAt),
  ),
);
