import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { useBusiness, useMember } from "@/contexts/membership";

import { TopicCard } from "./TopicCard";

export function DeletionWarning(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMember();
  const business = useBusiness();

  return (
    <TopicCard icon={TriangleAlert} tone="danger" title={t(`account.deletion.${role}.heading`)}>
      <AppText color="secondaryText">
        {t(`account.deletion.${role}.message`, { business: business.name })}
      </AppText>
    </TopicCard>
  );
}
