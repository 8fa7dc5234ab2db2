import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useServices } from "@/contexts/services";
import { useToast } from "@/contexts/toast";

import { useNotificationPermission } from "../useNotificationPermission";

/** Leads to the system's prompt, or to its settings once it no longer prompts. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showError } = useToast();
  const { permission, requestPermission } = useNotificationPermission();

  function openSystemSettings(): void {
    links.openAppSettings().catch(() => showError(t("errors.openFailed")));
  }

  if (permission === undefined || permission === "granted") return null;
  if (permission === "denied") {
    return (
      <Banner
        tone="option"
        icon={BellOff}
        title={t("notifications.permission.deniedTitle")}
        message={t("notifications.permission.deniedMessage")}
        onPress={openSystemSettings}
      />
    );
  }
  return (
    <Banner
      tone="action"
      icon={BellRing}
      title={t("notifications.permission.turnOn")}
      message={t("notifications.permission.offMessage")}
      onPress={() => void requestPermission()}
    />
  );
}
