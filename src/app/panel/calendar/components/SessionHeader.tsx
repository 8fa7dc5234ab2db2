import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { SectionTitle } from "@/components/SectionTitle";
import { Row } from "@/components/layout";
import { SESSION_ICONS } from "@/constants/icons";
import { spacing } from "@/constants/theme";
import type { HallSession } from "@/lib/api/types";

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
