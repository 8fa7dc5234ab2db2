import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "@/lib/api/types";
import { formatAmount } from "@/lib/formatting";

import { AppText } from "../AppText";
import { Row } from "../layout";

import { cardTextStyles } from "./cardTheme";

interface CardPriceProps {
  pricePerGuest: number | null;
  language: Language;
  isCompact?: boolean;
}

export function CardPrice({ pricePerGuest, language, isCompact }: CardPriceProps): ReactNode {
  const { t } = useTranslation();
  if (pricePerGuest === null) return null;
  return (
    <Row gap={5} align="baseline" justify="center" canWrap>
      <AppText style={isCompact ? cardTextStyles.smallTitle : cardTextStyles.price}>
        {formatAmount(pricePerGuest, language)}
      </AppText>
      <AppText variant="caption" style={cardTextStyles.note}>
        {t("packages.card.perGuest", { lng: language })}
      </AppText>
    </Row>
  );
}
