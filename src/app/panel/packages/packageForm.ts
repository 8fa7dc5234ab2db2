import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { MAX_MENU_ITEM_COUNT, MAX_MENU_ITEM_LENGTH } from "@/constants/limits";
import { i18n } from "@/i18n";
import type { Language } from "@/lib/api/types";
import { optionalAmountSchema } from "@/lib/money/amountSchemas";
import { formatAmountText } from "@/lib/money/amountText";
import { parseMenuItems } from "@/lib/packages/menuText";
import type { CardContent } from "@/lib/packages/packages";
import { type Change, pickChangedFields } from "@/lib/sync/changes";
import { buildErrorOption, buildTextSchema, nameSchema, notesSchema } from "@/lib/validation";

/** The output leaves out emptied items and includes the text that is still in `newItem`. */
export const packageFormSchema = z
  .object({
    name: nameSchema,
    pricePerGuest: optionalAmountSchema,
    items: z.array(z.object({ text: buildTextSchema(MAX_MENU_ITEM_LENGTH) })),
    newItem: z
      .string()
      .refine(
        (text) => parseMenuItems(text).every((item) => item.length <= MAX_MENU_ITEM_LENGTH),
        buildErrorOption("too_long", MAX_MENU_ITEM_LENGTH),
      ),
    notes: notesSchema,
  })
  .refine(({ items, newItem }) => listItemTexts(items, newItem).length > 0, {
    path: ["newItem"],
    error: () => i18n.t("packages.items.tooFew"),
  })
  .refine(({ items, newItem }) => listItemTexts(items, newItem).length <= MAX_MENU_ITEM_COUNT, {
    path: ["newItem"],
    error: () => i18n.t("packages.items.tooMany", { limit: MAX_MENU_ITEM_COUNT }),
  })
  .transform(({ items, newItem, ...fields }): CardContent => ({
    ...fields,
    items: listItemTexts(items, newItem),
  }));

type PackageFormInput = z.input<typeof packageFormSchema>;
export type PackageForm = UseFormReturn<PackageFormInput, unknown, CardContent>;

export function listItemTexts(items: { text: string }[], newItem = ""): string[] {
  const texts = items.map(({ text }) => text.trim()).filter((text) => text !== "");
  return [...texts, ...parseMenuItems(newItem)];
}

export function buildPackageFormInput(
  content: Partial<CardContent>,
  language: Language,
): PackageFormInput {
  return {
    name: content.name ?? "",
    pricePerGuest: formatAmountText(content.pricePerGuest ?? null, language),
    items: (content.items ?? []).map((text) => ({ text })),
    newItem: "",
    notes: content.notes ?? "",
  };
}

type PackageFields = Omit<CardContent, "pricePerGuest">;

/** `initialFields` is undefined for a new package. */
export function buildPackageChange(
  recordId: string,
  initialFields: PackageFields | undefined,
  fields: PackageFields,
): Change {
  if (!initialFields) return { entity: "packages", op: "create", recordId, payload: fields };
  const payload = pickChangedFields(initialFields, fields);
  return { entity: "packages", op: "update", recordId, payload };
}
