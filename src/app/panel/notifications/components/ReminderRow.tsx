import type { ReactNode } from "react";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { IconAvatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { useToday } from "@/contexts/clock";
import type { Reminder } from "@/lib/reminders/reminders";

import { REMINDER_STYLES } from "../kindStyles";
import { describeDeadline } from "../reminderTexts";

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const navigation = usePanelNavigation();
  const today = useToday();
  const clientName = useClientName(reminder.booking.clientId);

  return (
    <ListRow
      leading={<IconAvatar {...REMINDER_STYLES[reminder.kind]} />}
      title={clientName}
      subtitle={describeDeadline(reminder, today)}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: reminder.booking.id })}
    />
  );
}
