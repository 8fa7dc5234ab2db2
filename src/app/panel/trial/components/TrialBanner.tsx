import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useNow } from "@/contexts/clock";
import { useBusiness } from "@/contexts/membership";
import { countTrialDaysLeft, TRIAL_WARNING_DAY_COUNT } from "@/lib/trial";

import { useContactSupport } from "../useContactSupport";

/** Warns during the trial's last days, and then explains why nothing can be edited. */
export function TrialBanner(): ReactNode {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const daysLeft = countTrialDaysLeft(useBusiness(), useNow());

  if (daysLeft === null || daysLeft > TRIAL_WARNING_DAY_COUNT) return null;
  if (daysLeft === 0) {
    return (
      <Banner
        tone="danger"
        icon={Lock}
        title={t("trial.readOnlyTitle")}
        message={t("trial.readOnlyMessage")}
        onPress={contactSupport}
      />
    );
  }
  return (
    <Banner
      tone="option"
      icon={Clock}
      title={t("trial.warningTitle", { count: daysLeft })}
      message={t("trial.warningMessage")}
      onPress={contactSupport}
    />
  );
}
