import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/layout";
import { spacing, toneColors } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Notification } from "@/lib/api/types";
import { getBusinessDate, getBusinessTime } from "@/lib/dates";
import { getYear } from "@/lib/months";
import { findSubject } from "@/lib/notifications/subjects";

import { NOTIFICATION_STYLES } from "../kindStyles";
import { useOpenSubject } from "../useOpenSubject";

import { SubjectDetails } from "./SubjectDetails";

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationCard({ notification, isNew }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const openSubject = useOpenSubject();
  const subject = findSubject(useTables(), notification);
  const { icon, tone } = NOTIFICATION_STYLES[notification.kind];

  return (
    <Card onPress={subject ? () => openSubject(subject) : undefined}>
      <Row align="flex-start" gap={spacing.gutter}>
        <IconAvatar icon={icon} tone={tone} />
        <Column gap={2} isFlexible>
          <Row align="flex-start" gap={spacing.small}>
            <Column isFlexible>
              <AppText variant="label" color={toneColors[tone].foreground}>
                {t(`notifications.kind.${notification.kind}`)}
              </AppText>
            </Column>
            <Timestamp instant={notification.createdAt} />
          </Row>
          {subject ? (
            <SubjectDetails notification={notification} subject={subject} isNew={isNew} />
          ) : (
            <AppText color="secondaryText">{t("notifications.missingRecord")}</AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function Timestamp({ instant }: { instant: string }): ReactNode {
  const { formatDate } = useFormatters();
  const today = useToday();
  const date = getBusinessDate(instant);
  const dateStyle = getYear(date) === getYear(today) ? "shortDayMonth" : "shortDate";
  return (
    <AppText variant="caption" color="secondaryText">
      {date === today ? getBusinessTime(instant) : formatDate(date, dateStyle)}
    </AppText>
  );
}
