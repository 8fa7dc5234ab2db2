import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { GoldCard } from "@/components/goldCard/GoldCard";
import { parseAmount } from "@/lib/money/amountText";

import { listItemTexts, type PackageForm } from "../packageForm";

/** It ignores `newItem`: a card that grew with the first letter would move the field below it. */
export function LivePreview({ form: { control } }: { form: PackageForm }): ReactNode {
  const { t } = useTranslation();
  const [name, items, notes, priceText] = useWatch({
    control,
    name: ["name", "items", "notes", "pricePerGuest"],
  });
  const itemTexts = listItemTexts(items);
  return (
    <GoldCard
      content={{
        name: name.trim() || t("packages.add"),
        items: itemTexts.length > 0 ? itemTexts : [t("packages.editor.previewItem")],
        notes: notes.trim(),
        pricePerGuest: parseAmount(priceText),
      }}
    />
  );
}
