import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useClientName } from "@/app/panel/clients/useClientName";
import { describeSlot } from "@/app/panel/halls/describeSlot";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Column, Row } from "@/components/layout";
import { useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Notification } from "@/lib/api/types";
import type { NotificationSubject } from "@/lib/notifications/subjects";

interface SubjectDetailsProps {
  notification: Notification;
  subject: NotificationSubject;
  isNew: boolean;
}

export function SubjectDetails({ notification, subject, isNew }: SubjectDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const tables = useTables();
  const { kind, optionExpiresAt } = notification;
  const { entity, record } = subject;
  const clientName = useClientName(record.clientId);

  return (
    <>
      <Row>
        <Column isFlexible>
          <AppText variant="subheading" numberOfLines={1}>
            {clientName}
          </AppText>
        </Column>
        {isNew && <Badge tone="action" label={t("notifications.unread")} />}
      </Row>
      <AppText variant="caption" color="secondaryText" numberOfLines={2}>
        {entity === "offers"
          ? record.packages.find(({ id }) => id === record.chosenPackageId)?.name
          : describeSlot(record, tables)}
      </AppText>
      {kind === "option_expiring" && optionExpiresAt !== null && (
        <AppText variant="caption" color="secondaryText">
          {t("notifications.optionExpiry", {
            expiry: formatInstant(optionExpiresAt, "shortDayMonth"),
          })}
        </AppText>
      )}
    </>
  );
}
