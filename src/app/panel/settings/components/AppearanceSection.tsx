import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { SectionTitle } from "@/components/SectionTitle";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Field } from "@/components/forms/Field";
import { usePreferences } from "@/contexts/preferences";
import { useToast } from "@/contexts/toast";
import { useFormatters } from "@/contexts/useFormatters";
import type { Preferences } from "@/lib/preferences";

// Each language keeps its own name, so that a user who cannot read the current one finds theirs.
const LANGUAGE_OPTIONS = [
  { value: "tr", label: "Türkçe" },
  { value: "en", label: "English" },
] as const;
const THEMES = ["system", "light", "dark"] as const;

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { theme, updatePreferences } = usePreferences();
  const { showError } = useToast();

  function savePreferences(changes: Partial<Preferences>): void {
    updatePreferences(changes).catch(() => showError(t("errors.storageFailed")));
  }

  return (
    <>
      <SectionTitle title={t("settings.appearance")} isInset />
      <Card>
        <Field label={t("settings.language")}>
          <SegmentedControl
            label={t("settings.language")}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => savePreferences({ language: value })}
          />
        </Field>
        <Field label={t("settings.theme.title")}>
          <SegmentedControl
            label={t("settings.theme.title")}
            options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
            value={theme}
            onChange={(value) => savePreferences({ theme: value })}
          />
        </Field>
      </Card>
    </>
  );
}
