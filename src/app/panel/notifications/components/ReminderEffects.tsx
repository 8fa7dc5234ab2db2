import type { ReactNode } from "react";

import { useAccountLanguage } from "../useAccountLanguage";
import { useNotificationTaps } from "../useNotificationTaps";
import { usePermissionQuestion } from "../usePermissionQuestion";
import { usePushRegistration } from "../usePushRegistration";
import { useReminderSchedule } from "../useReminderSchedule";

/** Connects the signed-in member to the system's notifications. It draws nothing. */
export function ReminderEffects(): ReactNode {
  const pushRegistration = usePushRegistration();
  useReminderSchedule(pushRegistration);
  useAccountLanguage();
  useNotificationTaps();
  usePermissionQuestion();
  return null;
}
