import Lock from "lucide-react-native/icons/lock";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { SectionTitle } from "@/components/SectionTitle";
import { Row } from "@/components/layout";
import { SLOT_TONES } from "@/components/slotAppearance";
import { SESSION_ICONS } from "@/constants/icons";
import { spacing } from "@/constants/theme";
import type { HallSession } from "@/lib/api/types";
import type { SlotStatus } from "@/lib/availability/slots";

/** A session's icon and name, with `children` at the end of the row. */
export function SessionHeader({
  session,
  children,
}: PropsWithChildren<{ session: HallSession }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.tiny}>
      <Row gap={spacing.small} isFlexible>
        <Icon icon={SESSION_ICONS[session]} size={18} />
        <SectionTitle title={t(`common.session.${session}`)} />
      </Row>
      {children}
    </Row>
  );
}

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
