import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { TextButton } from "@/components/TextButton";
import { useConfirmDeletion } from "@/components/sheets/useConfirmDeletion";
import { useSyncEngine } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Schemas } from "@/lib/api/types";

interface DeviceRowProps {
  authSession: Schemas["AuthSessionRecord"];
  /** Called after the server has ended the auth session. */
  onRevoke: () => unknown;
}

export function DeviceRow({ authSession, onRevoke }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useSyncEngine();
  const { formatInstant } = useFormatters();
  const confirmDeletion = useConfirmDeletion();
  const { id, deviceName, lastUsedAt, isCurrent } = authSession;
  const name = deviceName ?? t("account.devices.unknown");
  const time = formatInstant(lastUsedAt, "shortDayMonth");

  async function revokeAuthSession(): Promise<void> {
    const isRevoked = await confirmDeletion({
      title: t("account.devices.confirmTitle", { name }),
      message: t("account.devices.confirmMessage"),
      confirmLabel: t("account.devices.confirm"),
      successMessage: t("account.devices.done"),
      sendRequest: () => apiClient.DELETE("/me/auth-sessions/{id}", { params: { path: { id } } }),
    });
    if (isRevoked) onRevoke();
  }

  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={
        isCurrent ? t("account.devices.activeNow") : t("account.devices.lastUsed", { time })
      }
      trailing={
        isCurrent ? (
          <Badge tone="booked" label={t("account.devices.current")} />
        ) : (
          <TextButton
            label={t("account.devices.signOut")}
            accessibilityLabel={`${t("account.devices.signOut")}: ${name}`}
            color="danger"
            onPress={() => void revokeAuthSession()}
          />
        )
      }
    />
  );
}
