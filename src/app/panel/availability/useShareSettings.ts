import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "@/contexts/clock";
import { useMember } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useToast } from "@/contexts/toast";
import {
  restoreShareSettings,
  type ShareSettings,
  shareSettingsSchema,
} from "@/lib/availability/shareSettings";
import { readStoredValue } from "@/lib/preferences";
import { getSettingKey } from "@/lib/sync/memberStorage";

interface StoredShareSettings {
  /** Null until the device's storage has been read. */
  settings: ShareSettings | null;
  saveSettings: (settings: ShareSettings) => void;
}

export function useShareSettings(calendarHallId: string | null): StoredShareSettings {
  const { t } = useTranslation();
  const { storage } = useServices();
  const { showError } = useToast();
  const today = useToday();
  const storageKey = getSettingKey(useMember().id, "shareFreeDays");
  const [settings, setSettings] = useState<ShareSettings | null>(null);

  useEffect(() => {
    void readStoredValue(storage, storageKey, shareSettingsSchema).then((stored) =>
      setSettings(restoreShareSettings(stored, calendarHallId, today)),
    );
  }, [storage, storageKey, calendarHallId, today]);

  function saveSettings(newSettings: ShareSettings): void {
    setSettings(newSettings);
    storage
      .setItem(storageKey, JSON.stringify(newSettings))
      .catch(() => showError(t("errors.storageFailed")));
  }

  return { settings, saveSettings };
}
