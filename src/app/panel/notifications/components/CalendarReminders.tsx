import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ListCard";
import { TextButton } from "@/components/TextButton";
import { useNow } from "@/contexts/clock";
import { useMember } from "@/contexts/membership";
import { useDeferredTables } from "@/contexts/store";
import { listActiveReminders } from "@/lib/reminders/reminders";

import { useNotificationPermission } from "../useNotificationPermission";

import { ReminderRow } from "./ReminderRow";
import { ReminderSummary } from "./ReminderSummary";

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/** One line that expands into the reminders. It starts expanded if the phone cannot notify. */
export function CalendarReminders(): ReactNode {
  const { t } = useTranslation();
  const tables = useDeferredTables();
  const member = useMember();
  const now = useNow();
  const { permission = "granted" } = useNotificationPermission();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const reminders = useMemo(() => listActiveReminders(tables, member, now), [tables, member, now]);
  const isExpanded = isExpandedByUser ?? permission !== "granted";

  if (reminders.length === 0) return null;
  return (
    <ListCard>
      <ReminderSummary
        reminders={reminders}
        isExpanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      />
      {isExpanded &&
        reminders
          .slice(0, rowCount)
          .map((reminder) => <ReminderRow key={reminder.id} reminder={reminder} />)}
      {isExpanded && reminders.length > rowCount && (
        <TextButton
          label={t("notifications.showMore")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
