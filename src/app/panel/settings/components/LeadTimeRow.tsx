import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { REMINDER_STYLES } from "@/app/panel/notifications/kindStyles";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/sheets/Sheet";
import { useDialog } from "@/contexts/dialog";
import { usePermissions } from "@/contexts/membership";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { ReminderSetting } from "@/lib/api/types";

import { RadioRow } from "./RadioRow";

const LEAD_TIME_FIELDS = {
  eventLeadDays: { kind: "event", unit: "days", choices: [0, 1, 2, 3, 7, 14, 30] },
  paymentLeadDays: { kind: "payment", unit: "days", choices: [0, 1, 2, 3, 5, 7, 14] },
  optionLeadHours: { kind: "option", unit: "hours", choices: [3, 6, 12, 24, 48, 72] },
} as const;

interface LeadTimeRowProps {
  setting: ReminderSetting;
  field: keyof typeof LEAD_TIME_FIELDS;
}

export function LeadTimeRow({ setting, field }: LeadTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { showDialog, hideDialog } = useDialog();
  const { isReadOnly } = usePermissions();
  const saveChanges = useSaveChanges();
  const { kind, unit, choices } = LEAD_TIME_FIELDS[field];
  const title = t(`settings.leadTime.${field}`);

  function formatLeadTime(count: number): string {
    return count === 0 ? t("settings.leadTime.sameDay") : t(`settings.leadTime.${unit}`, { count });
  }

  function saveLeadTime(leadTime: number): void {
    hideDialog();
    if (leadTime === setting[field]) return;
    const payload = { [field]: leadTime };
    void saveChanges(
      [{ entity: "reminderSettings", op: "update", recordId: setting.id, payload }],
      {
        successMessage: t("settings.leadTime.saved"),
      },
    );
  }

  function showChoices(): void {
    showDialog(
      <Sheet title={title} subtitle={t("settings.leadTime.question")} onClose={hideDialog}>
        <ListCard isMuted>
          {choices.map((leadTime) => (
            <RadioRow
              key={leadTime}
              label={formatLeadTime(leadTime)}
              isSelected={leadTime === setting[field]}
              onPress={() => saveLeadTime(leadTime)}
            />
          ))}
        </ListCard>
      </Sheet>,
    );
  }

  return (
    <ListRow
      icon={REMINDER_STYLES[kind].icon}
      title={title}
      subtitle={formatLeadTime(setting[field])}
      onPress={isReadOnly ? undefined : showChoices}
    />
  );
}
