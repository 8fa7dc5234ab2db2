import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";

import type { MenuAction } from "@/components/sheets/useActionMenu";
import { useOpenUrl } from "@/contexts/useOpenUrl";
import type { Client } from "@/lib/api/types";
import { buildMessageUrl } from "@/lib/phones";

interface ContactAction extends MenuAction {
  accessibilityLabel: string;
}

/** Returns the call and message actions, or none for an erased client or one without a phone. */
export function useContactActions(client: Client | undefined): ContactAction[] {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  if (!client?.phone) return [];

  const { name, phone } = client;
  return [
    {
      icon: Phone,
      title: t("clients.call"),
      accessibilityLabel: t("clients.callClient", { name }),
      onPress: () => openUrl(`tel:${phone}`),
    },
    {
      icon: MessageCircle,
      title: t("clients.message"),
      accessibilityLabel: t("clients.messageClient", { name }),
      onPress: () => openUrl(buildMessageUrl(phone)),
    },
  ];
}
