import { useMutation } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { useActionMenu } from "@/components/sheets/useActionMenu";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useSyncEngine, useSyncStatus } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { describeRequestError } from "@/i18n/errorMessages";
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
  const { showSuccess, showError } = useToast();
  const { sendLink } = useOfferLink();
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isOpen = isOfferOpen(offer, useNow());

  const revocation = useMutation({
    mutationFn: () => apiClient.DELETE("/offers/{id}", { params: { path: { id: offer.id } } }),
    onSuccess() {
      showSuccess(t("offers.detail.revokeDone"));
      void syncLoop.requestSync();
    },
    onError: (error) => showError(describeRequestError(error)),
  });

  async function revokeOffer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("offers.detail.revokeTitle"),
      message: t("offers.detail.revokeMessage"),
      confirmLabel: t("offers.detail.revoke"),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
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
      isDisabled={revocation.isPending}
      onPress={() => showMenu(t("offers.detail.title"), actions)}
    />
  );
}
