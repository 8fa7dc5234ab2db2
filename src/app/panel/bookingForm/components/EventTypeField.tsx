import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/forms/SelectField";
import type { EventType } from "@/lib/api/types";
import { EVENT_TYPES } from "@/lib/bookings/eventTypes";

interface EventTypeFieldProps {
  value: EventType;
  onChange: (eventType: EventType) => void;
}

export function EventTypeField({ value, onChange }: EventTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t("bookingForm.eventType")}
      options={EVENT_TYPES.map((type) => ({ value: type, label: t(`common.eventType.${type}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
