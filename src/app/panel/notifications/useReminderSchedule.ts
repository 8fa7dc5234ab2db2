import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useMember } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useSyncStatus, useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { PushRegistration } from "@/lib/reminders/plan";

import { ReminderScheduler } from "./ReminderScheduler";
import { useNotificationPermission } from "./useNotificationPermission";

/** Lets a saved form finish closing first, and merges a burst of changes into one rebuild. */
export const REBUILD_DELAY_MS = 600;

export function useReminderSchedule(pushRegistration: PushRegistration): void {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const services = useServices();
  const tables = useTables();
  const member = useMember();
  const clockOffsetMs = useSyncStatus((status) => status.clockOffsetMs);
  const { permission } = useNotificationPermission();
  const [scheduler] = useState(() => new ReminderScheduler(services));
  const channelName = t("notifications.channelName");

  useEffect(() => {
    void services.notifications.configure(channelName);
  }, [services, channelName]);

  useEffect(() => {
    scheduler.start();
    return () => scheduler.stop();
  }, [scheduler]);

  // The texts are fixed when they are scheduled, so `language` is a dependency too.
  useEffect(() => {
    if (permission === undefined) return;
    const hasPermission = permission === "granted";
    const input = { tables, member, hasPermission, pushRegistration, clockOffsetMs };
    const rebuildSchedule = (): void => void scheduler.rebuildSchedule(input);

    const timer = setTimeout(rebuildSchedule, REBUILD_DELAY_MS);
    // The timer stops in the background, and reminders that fire there make room for later ones.
    const subscription = AppState.addEventListener("change", rebuildSchedule);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [scheduler, tables, member, permission, pushRegistration, clockOffsetMs, language]);
}
