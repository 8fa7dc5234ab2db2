import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { HallChips } from "@/components/HallChips";
import { Field } from "@/components/forms/Field";
import { Sheet } from "@/components/sheets/Sheet";
import { useToday } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import { selectHalls } from "@/lib/availability/hallSelection";
import { getShareRange, type ShareSettings } from "@/lib/availability/shareSettings";
import { listActiveHalls } from "@/lib/halls";

import { ShareButton } from "./components/ShareButton";
import { SharePreview } from "./components/SharePreview";
import { ShareRangeField } from "./components/ShareRangeField";
import { SlotFilterFields } from "./components/SlotFilterFields";
import { useAvailability } from "./useAvailability";
import { useShareSettings } from "./useShareSettings";

export function ShareFreeDaysSheet({
  navigation,
  route,
}: PanelScreenProps<"ShareFreeDays">): ReactNode {
  const { settings, saveSettings } = useShareSettings(route.params.hallId);
  if (settings === null) return null;
  return (
    <ShareForm settings={settings} onChange={saveSettings} onClose={() => navigation.goBack()} />
  );
}

interface ShareFormProps {
  settings: ShareSettings;
  onChange: (settings: ShareSettings) => void;
  onClose: () => void;
}

function ShareForm({ settings, onChange, onClose }: ShareFormProps): ReactNode {
  const { t } = useTranslation();
  const activeHalls = listActiveHalls(useTable("halls"));
  const { hallId, halls } = selectHalls(activeHalls, settings.hallId);
  const dateRange = getShareRange(settings.range, useToday());
  const availability = useAvailability({ ...dateRange, ...settings.filter, halls });

  return (
    <Sheet
      title={t("calendar.shareFreeDays")}
      footer={<ShareButton label={t("availability.share.action")} availability={availability} />}
      onClose={onClose}
    >
      {activeHalls.length > 1 && (
        <HallChips
          halls={activeHalls}
          hallId={hallId}
          onChange={(newHallId) => onChange({ ...settings, hallId: newHallId })}
        />
      )}
      <ShareRangeField
        value={settings.range}
        onChange={(range) => onChange({ ...settings, range })}
      />
      <Field label={t("availability.share.filter")}>
        <SlotFilterFields
          value={settings.filter}
          onChange={(filter) => onChange({ ...settings, filter })}
        />
      </Field>
      <SharePreview availability={availability} />
    </Sheet>
  );
}
