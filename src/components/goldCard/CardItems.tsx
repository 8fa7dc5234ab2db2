import type { ReactNode } from "react";
import type { TextStyle } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "../AppText";
import { Column, Row } from "../layout";

import { cardTextStyles } from "./cardTheme";

const MAX_LARGE_ITEM_COUNT = 16;
/** A longer item would wrap more than once in half of the card's width. */
const MAX_TWO_COLUMN_ITEM_LENGTH = 32;

/** A long menu has smaller text, in two columns if its items are short. */
export function CardItems({ items }: { items: string[] }): ReactNode {
  const { item, smallItem } = cardTextStyles;
  if (items.length <= MAX_LARGE_ITEM_COUNT) return <ItemTexts items={items} style={item} />;
  if (items.some((text) => text.length > MAX_TWO_COLUMN_ITEM_LENGTH)) {
    return <ItemTexts items={items} style={smallItem} />;
  }

  const middleIndex = Math.ceil(items.length / 2);
  return (
    <Row align="flex-start">
      <Column gap={spacing.small} isFlexible>
        <ItemTexts items={items.slice(0, middleIndex)} style={smallItem} />
      </Column>
      <Column gap={spacing.small} isFlexible>
        <ItemTexts items={items.slice(middleIndex)} style={smallItem} />
      </Column>
    </Row>
  );
}

function ItemTexts({ items, style }: { items: string[]; style: TextStyle }): ReactNode {
  return items.map((text, index) => (
    <AppText key={index} style={style}>
      {text}
    </AppText>
  ));
}
