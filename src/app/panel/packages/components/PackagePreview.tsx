import type { ReactNode } from "react";

import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { CardPrice } from "@/components/goldCard/CardPrice";
import { GoldFrame } from "@/components/goldCard/GoldFrame";
import { cardTextStyles } from "@/components/goldCard/cardTheme";
import { DividerOrnament } from "@/components/goldCard/ornaments";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { Package } from "@/lib/api/types";

import { abbreviateItems } from "../abbreviateItems";
import { usePackagePrice } from "../usePackagePrice";

const LINE_COUNT = 4;

export interface PackageEntryProps {
  menuPackage: Package;
  onPress: () => void;
}

/** A short gold card, for lists. */
export function PackagePreview({ menuPackage, onPress }: PackageEntryProps): ReactNode {
  const { language } = useFormatters();
  const pricePerGuest = usePackagePrice(menuPackage.id);
  return (
    <Touchable onPress={onPress}>
      <GoldFrame isCompact>
        <AppText numberOfLines={2} style={cardTextStyles.smallTitle}>
          {menuPackage.name}
        </AppText>
        <Column gap={spacing.small} align="center">
          <SyncBadge recordId={menuPackage.id} />
          <DividerOrnament />
        </Column>
        <Column gap={2}>
          {abbreviateItems(menuPackage.items, LINE_COUNT).map((line, index) => (
            <AppText key={index} numberOfLines={1} style={cardTextStyles.smallItem}>
              {line}
            </AppText>
          ))}
        </Column>
        <CardPrice pricePerGuest={pricePerGuest} language={language} isCompact />
      </GoldFrame>
    </Touchable>
  );
}
