import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SlotStatus } from "@/lib/availability/slots";

import { Badge } from "./Badge";
import { SLOT_TONES } from "./slotAppearance";

export function SlotStatusBadge({ status }: { status: SlotStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.slotStatus.${status}`)}
      tone={SLOT_TONES[status]}
      icon={status === "closed" ? Lock : undefined}
    />
  );
}
