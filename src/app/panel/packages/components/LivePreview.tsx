import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextButton } from "@/components/TextButton";
import { GoldCard } from "@/components/goldCard/GoldCard";
import { Column } from "@/components/layout";
import { parseAmount } from "@/lib/money/amountText";

import { abbreviateItems } from "../abbreviateItems";
import { listItemTexts, type PackageForm } from "../packageForm";

/** A whole card of 60 items would put the fields several screens down. */
const COLLAPSED_LINE_COUNT = 8;

/** It ignores `newItem`: a card that grew with the first letter would move the field below it. */
export function LivePreview({ form: { control } }: { form: PackageForm }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [name, items, notes, priceText] = useWatch({
    control,
    name: ["name", "items", "notes", "pricePerGuest"],
  });
  const itemTexts = listItemTexts(items);
  const lines = isExpanded ? itemTexts : abbreviateItems(itemTexts, COLLAPSED_LINE_COUNT);

  return (
    <Column gap={0}>
      <GoldCard
        content={{
          name: name.trim() || t("packages.add"),
          items: lines.length > 0 ? lines : [t("packages.editor.previewItem")],
          notes: notes.trim(),
          pricePerGuest: parseAmount(priceText),
        }}
      />
      {itemTexts.length > COLLAPSED_LINE_COUNT && (
        <TextButton
          label={t(isExpanded ? "packages.editor.collapseCard" : "packages.editor.expandCard")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
