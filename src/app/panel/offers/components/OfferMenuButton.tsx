import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { useActionMenu } from "@/components/sheets/useActionMenu";
import { useConfirmDeletion } from "@/components/sheets/useConfirmDeletion";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useSyncEngine, useSyncStatus } from "@/contexts/store";
import type { Offer } from "@/lib/api/types";
import { isOfferOpen } from "@/lib/offers/offers";

import { useOfferLink } from "../useOfferLink";

export function OfferMenuButton({
  offer,
  onRenew,
}: {
  offer: Offer;
  onRenew: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { apiClient, syncLoop } = useSyncEngine();
  const { canManageBusiness } = usePermissions();
  const { sendLink } = useOfferLink();
  const showMenu = useActionMenu();
  const confirmDeletion = useConfirmDeletion();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isOpen = isOfferOpen(offer, useNow());

  async function revokeOffer(): Promise<void> {
    const isRevoked = await confirmDeletion({
      title: t("offers.detail.revokeTitle"),
      message: t("offers.detail.revokeMessage"),
      confirmLabel: t("offers.detail.revoke"),
      successMessage: t("offers.detail.revokeDone"),
      sendRequest: () => apiClient.DELETE("/offers/{id}", { params: { path: { id: offer.id } } }),
    });
    if (isRevoked) void syncLoop.requestSync();
  }

  const actions = [
    isOpen &&
      isOnline && {
        icon: MessageCircle,
        title: t("offers.detail.resend"),
        onPress: () => sendLink(offer, "messagingApp"),
      },
    canManageBusiness && { icon: Send, title: t("offers.detail.renew"), onPress: onRenew },
    canManageBusiness &&
      isOpen && {
        icon: Ban,
        title: t("offers.detail.revoke"),
        isDestructive: true,
        onPress: revokeOffer,
      },
  ].filter((action) => action !== false);

  if (actions.length === 0) return null;
  return (
    <IconButton
      icon={Ellipsis}
      label={t("common.moreActions")}
      onPress={() => showMenu(t("offers.detail.title"), actions)}
    />
  );
}
