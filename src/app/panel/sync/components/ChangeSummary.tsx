import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Banknote from "lucide-react-native/icons/banknote";
import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Contact from "lucide-react-native/icons/contact";
import Landmark from "lucide-react-native/icons/landmark";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Tag from "lucide-react-native/icons/tag";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { SectionTitle } from "@/components/SectionTitle";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useLocalState } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { getBusinessDate, getBusinessTime } from "@/lib/dates";
import type { PendingChange } from "@/lib/sync/changes";

import { describeChange } from "../descriptions/describeChange";

const ENTITY_ICONS: Record<PendingChange["entity"], LucideIcon> = {
  halls: Landmark,
  hallClosures: CalendarOff,
  clients: Contact,
  bookings: CalendarDays,
  waitlistEntries: ListOrdered,
  packages: Utensils,
  packagePrices: Tag,
  bookingMoney: Tag,
  payments: Banknote,
  reminderSettings: AlarmClock,
  notifications: Bell,
};

export function ChangeSummary({ change }: { change: PendingChange }): ReactNode {
  const { formatDate } = useFormatters();
  const today = useToday();
  const localState = useLocalState((state) => state);
  const { title, subject, details } = describeChange(change, localState);
  const savedDate = getBusinessDate(change.createdAt);
  const savedAt =
    savedDate === today
      ? getBusinessTime(change.createdAt)
      : formatDate(savedDate, "shortDayMonth");

  return (
    <Row accessible gap={spacing.gutter} align="flex-start">
      <IconAvatar icon={ENTITY_ICONS[change.entity]} />
      <Column gap={2} isFlexible>
        <Row align="baseline">
          <Column isFlexible>
            <AppText variant="subheading">{title}</AppText>
          </Column>
          <AppText variant="small" color="secondaryText">
            {savedAt}
          </AppText>
        </Row>
        {subject !== undefined && <AppText numberOfLines={2}>{subject}</AppText>}
        <DetailLines lines={details} />
      </Column>
    </Row>
  );
}

interface RelatedChangesProps {
  title: string;
  changes: PendingChange[];
}

/** Lists the changes that belong with another one. Renders nothing without any. */
export function RelatedChanges({ title, changes }: RelatedChangesProps): ReactNode {
  const localState = useLocalState((state) => state);
  if (changes.length === 0) return null;
  return (
    <Card isMuted>
      <SectionTitle title={title} />
      {changes.map((change) => {
        const description = describeChange(change, localState);
        return (
          <Row key={change.id} accessible gap={spacing.gutter}>
            <Icon icon={ENTITY_ICONS[change.entity]} size={18} color="secondaryText" />
            <Column gap={0} isFlexible>
              <AppText variant="bodyMedium">{description.title}</AppText>
              <DetailLines lines={description.details} />
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

function DetailLines({ lines }: { lines: string[] }): ReactNode {
  return lines.map((line) => (
    <AppText key={line} variant="caption" color="secondaryText" numberOfLines={3}>
      {line}
    </AppText>
  ));
}
