import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { SectionTitle } from "@/components/SectionTitle";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { usePermissions } from "@/contexts/membership";

import { PriceInputs, type PriceInputsProps } from "./PriceInputs";

/** The price section of the booking form. Renders nothing for staff. */
export function PriceFields(inputProps: PriceInputsProps): ReactNode {
  const { t } = useTranslation();
  const { isOwner } = usePermissions();
  if (!isOwner) return null;
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <SectionTitle title={t("payments.price.title")} />
        <Row gap={spacing.tiny}>
          <Icon icon={Lock} size={13} color="secondaryText" />
          <AppText variant="caption" color="secondaryText">
            {t("payments.price.ownerOnly")}
          </AppText>
        </Row>
      </Row>
      <PriceInputs {...inputProps} />
    </Card>
  );
}
