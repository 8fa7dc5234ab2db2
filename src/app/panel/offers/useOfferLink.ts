import { useTranslation } from "react-i18next";

import { useCredentials } from "@/contexts/auth";
import { useBusiness } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { useOpenUrl } from "@/contexts/useOpenUrl";
import type { Offer } from "@/lib/api/types";
import { buildMessageUrl } from "@/lib/phones";

export type OfferChannel = "messagingApp" | "shareMenu";

interface OfferLinkActions {
  /** Uses the share menu for a client without a phone, whatever `channel` is. */
  sendLink: (offer: Offer, channel: OfferChannel) => void;
  copyLink: (offer: Offer) => Promise<void>;
}

export function useOfferLink(): OfferLinkActions {
  const { t } = useTranslation();
  const { publicBaseUrl } = useCredentials();
  const { sharing } = useServices();
  const { localStore } = useSyncEngine();
  const { showSuccess, showError } = useToast();
  const business = useBusiness();
  const openUrl = useOpenUrl();

  const buildUrl = (offer: Offer): string => `${publicBaseUrl}/o/${offer.token}`;
  const showShareError = (): void => showError(t("errors.shareFailed"));

  function sendLink(offer: Offer, channel: OfferChannel): void {
    // The client may have been created since the render that made this function.
    const client = localStore.state.getState().tables.clients.get(offer.clientId);
    const text = t("offers.message", {
      lng: offer.language,
      count: offer.packages.length,
      client: client?.name ?? "",
      business: business.name,
      url: buildUrl(offer),
    });
    if (channel === "messagingApp" && client?.phone) openUrl(buildMessageUrl(client.phone, text));
    else sharing.shareText(text).catch(showShareError);
  }

  function copyLink(offer: Offer): Promise<void> {
    return sharing
      .copyText(buildUrl(offer))
      .then(() => showSuccess(t("offers.detail.linkCopied")), showShareError);
  }

  return { sendLink, copyLink };
}
