import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { useSyncState } from "@/contexts/syncStates";

/** Marks a record with changes that the server does not have. Renders nothing for a synced one. */
export function SyncBadge({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const syncState = useSyncState(recordId);
  if (syncState === undefined) return null;
  return syncState === "failed" ? (
    <Badge tone="danger" icon={CircleAlert} label={t("sync.badge.failed")} />
  ) : (
    <Badge tone="action" icon={ArrowUp} label={t("sync.badge.pending")} />
  );
}
