import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="action" icon={CloudOff} title={t("team.needsConnection")} />;
}
