import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TrialCard } from "@/app/panel/trial/components/TrialCard";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/layout";
import { useBusiness, useMember } from "@/contexts/membership";
import { joinDetails } from "@/lib/text";

export function BusinessCard(): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const member = useMember();

  return (
    <Card>
      <Row>
        <Column gap={0} isFlexible>
          <AppText variant="display" numberOfLines={2}>
            {business.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {joinDetails([t(`common.role.${member.role}`), member.name])}
          </AppText>
        </Column>
        {business.status === "active" && <Badge tone="booked" label={t("trial.active")} />}
      </Row>
      <TrialCard hasEndDate />
    </Card>
  );
}
