import MessageCircle from "lucide-react-native/icons/message-circle";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { useSyncStatus } from "@/contexts/store";

import type { OfferChannel } from "../useOfferLink";

interface SendButtonsProps {
  messageLabel: string;
  hasPhone: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  onSend: (channel: OfferChannel) => unknown;
}

/** A footer's buttons for the messaging app and the share menu. Both need a connection. */
export function SendButtons({
  messageLabel,
  hasPhone,
  isBusy = false,
  isDisabled = false,
  onSend,
}: SendButtonsProps): ReactNode {
  const { t } = useTranslation();
  const canSend = useSyncStatus((status) => status.isOnline) && !isDisabled;
  return (
    <>
      <Button
        label={hasPhone ? messageLabel : t("offers.send.share")}
        icon={hasPhone ? MessageCircle : Share2}
        isFlexible
        isBusy={isBusy}
        isDisabled={!canSend}
        onPress={() => onSend(hasPhone ? "messagingApp" : "shareMenu")}
      />
      {hasPhone && (
        <IconButton
          icon={Share2}
          size={20}
          label={t("offers.send.shareOtherwise")}
          isTinted
          isDisabled={isBusy || !canSend}
          onPress={() => onSend("shareMenu")}
        />
      )}
    </>
  );
}
