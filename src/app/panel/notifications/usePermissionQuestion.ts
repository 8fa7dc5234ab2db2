import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/sheets/useConfirm";
import { useMember } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useTable } from "@/contexts/store";
import { getSettingKey } from "@/lib/sync/memberStorage";

import { useNotificationPermission } from "./useNotificationPermission";

/** Explains the system's prompt once, when the business has a booking and no form is open. */
export function usePermissionQuestion(): void {
  const { t } = useTranslation();
  const { storage } = useServices();
  const confirm = useConfirm();
  const member = useMember();
  const { permission, requestPermission } = useNotificationPermission();
  const hasBookings = useTable("bookings").size > 0;
  const isFocused = useIsFocused();
  const shouldAsk = hasBookings && isFocused && permission === "undetermined";

  const askQuestionOnce = useEffectEvent(async () => {
    const storageKey = getSettingKey(member.id, "hasAskedForPermission");
    if ((await storage.getItem(storageKey)) !== null) return;
    await storage.setItem(storageKey, "true");

    const isConfirmed = await confirm({
      title: t("notifications.permission.question"),
      message: t(`notifications.permission.reason.${member.role}`),
      confirmLabel: t("notifications.permission.turnOn"),
      cancelLabel: t("notifications.permission.notNow"),
    });
    if (isConfirmed) await requestPermission();
  });

  useEffect(() => {
    // If storage fails, Settings still offers the prompt.
    if (shouldAsk) void Promise.allSettled([askQuestionOnce()]);
  }, [shouldAsk]);
}
