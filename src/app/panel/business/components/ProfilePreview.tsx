import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { GoldFrame } from "@/components/goldCard/GoldFrame";
import { Letterhead } from "@/components/goldCard/Letterhead";
import { cardTextStyles } from "@/components/goldCard/cardTheme";
import { DividerOrnament } from "@/components/goldCard/ornaments";
import { useBusiness } from "@/contexts/membership";

import type { BusinessFormInput } from "../businessForm";

export function ProfilePreview({ name, phone, address }: BusinessFormInput): ReactNode {
  const { t } = useTranslation();
  const { logoId } = useBusiness();
  return (
    <>
      <GoldFrame>
        <Letterhead name={name} logoId={logoId} />
        <DividerOrnament />
        {phone !== "" && <AppText style={cardTextStyles.item}>{phone}</AppText>}
        {address !== "" && (
          <AppText variant="caption" style={cardTextStyles.note}>
            {address}
          </AppText>
        )}
      </GoldFrame>
      <AppText variant="caption" color="secondaryText" align="center">
        {t("business.previewHint")}
      </AppText>
    </>
  );
}
