import { i18n } from "@/i18n";

/** Returns at most `lineCount` lines. The last one counts the items that are left out, if any are. */
export function abbreviateItems(items: string[], lineCount: number): string[] {
  if (items.length <= lineCount) return items;
  const shownItems = items.slice(0, lineCount - 1);
  const omittedCount = items.length - shownItems.length;
  return [...shownItems, i18n.t("packages.card.omittedItems", { omittedCount })];
}
