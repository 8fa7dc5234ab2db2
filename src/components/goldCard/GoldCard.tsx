import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { useBusiness } from "@/contexts/membership";
import { useFormatters } from "@/contexts/useFormatters";
import type { Language } from "@/lib/api/types";
import type { CardContent } from "@/lib/packages/packages";

import { AppText } from "../AppText";
import { Column } from "../layout";

import { CardItems } from "./CardItems";
import { CardPrice } from "./CardPrice";
import { GoldFrame } from "./GoldFrame";
import { Letterhead } from "./Letterhead";
import { cardTextStyles } from "./cardTheme";
import { DividerOrnament } from "./ornaments";

const MAX_LARGE_TITLE_LENGTH = 32;

export interface GoldCardProps {
  content: CardContent;
  /** Defaults to the app's language. */
  language?: Language;
}

/** A package as the client sees it. Keep it equal to `server/telli/offer_page/templates/card.html`. */
export function GoldCard({ content, language }: GoldCardProps): ReactNode {
  const { name, items, notes, pricePerGuest } = content;
  const business = useBusiness();
  const appLanguage = useFormatters().language;
  const isTitleLong = name.length > MAX_LARGE_TITLE_LENGTH;

  return (
    <GoldFrame>
      <Letterhead name={business.name} logoId={business.logoId} />
      <AppText
        role="heading"
        style={isTitleLong ? cardTextStyles.smallTitle : cardTextStyles.title}
      >
        {name}
      </AppText>
      <DividerOrnament />
      <Column gap={spacing.small} style={styles.menu}>
        <CardItems items={items} />
        {notes !== "" && (
          <AppText variant="caption" style={[cardTextStyles.note, styles.notes]}>
            {notes}
          </AppText>
        )}
      </Column>
      <DividerOrnament />
      <CardPrice pricePerGuest={pricePerGuest} language={language ?? appLanguage} />
    </GoldFrame>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: spacing.tiny },
  notes: { marginTop: spacing.small },
});
