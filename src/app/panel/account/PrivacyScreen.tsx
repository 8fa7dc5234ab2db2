import CalendarDays from "lucide-react-native/icons/calendar-days";
import Eraser from "lucide-react-native/icons/eraser";
import Eye from "lucide-react-native/icons/eye";
import Send from "lucide-react-native/icons/send";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";

import { TopicCard } from "./components/TopicCard";

const TOPICS = [
  { name: "user", icon: UserRound },
  { name: "business", icon: CalendarDays },
  { name: "access", icon: Eye },
  { name: "device", icon: Smartphone },
  { name: "thirdParties", icon: Send },
  { name: "deletion", icon: Eraser },
] as const;

/** Also opens before sign-in, so it reads neither the account nor the store. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("account.privacy.title")}>
      <ScreenScroll>
        {TOPICS.map(({ name, icon }) => (
          <TopicCard key={name} icon={icon} title={t(`account.privacy.${name}.title`)}>
            <AppText color="secondaryText">{t(`account.privacy.${name}.text`)}</AppText>
          </TopicCard>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
