import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";

import { AccountSection } from "./components/AccountSection";
import { AppearanceSection } from "./components/AppearanceSection";
import { BusinessCard } from "./components/BusinessCard";
import { BusinessSection } from "./components/BusinessSection";
import { RecordsSection } from "./components/RecordsSection";
import { RemindersSection } from "./components/RemindersSection";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DrawerScreen title={t("navigation.Settings")}>
      <ScreenScroll>
        <BusinessCard />
        <RemindersSection />
        <BusinessSection />
        <RecordsSection />
        <AppearanceSection />
        <AccountSection />
      </ScreenScroll>
    </DrawerScreen>
  );
}
