import AlarmClock from "lucide-react-native/icons/alarm-clock";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Touchable } from "@/components/Touchable";
import type { Reminder } from "@/lib/reminders/reminders";

import { describeReminderCounts } from "../reminderTexts";

interface ReminderSummaryProps {
  reminders: readonly Reminder[];
  isExpanded: boolean;
  onPress: () => void;
}

export function ReminderSummary({
  reminders,
  isExpanded,
  onPress,
}: ReminderSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress}>
      <ListRow
        icon={AlarmClock}
        title={t("notifications.reminderCount", { count: reminders.length })}
        subtitle={describeReminderCounts(reminders)}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondaryText" />
        }
      />
    </Touchable>
  );
}
