import type { Page } from "@playwright/test";

import { getButton, t } from "./app";

export function getPeriodButton(page: Page) {
  return getButton(page, new RegExp(`^${t("availability.period")}: `));
}

/** Returns the free slots of the halls-by-days grid. */
export function getFreeSlots(page: Page) {
  return getButton(page, new RegExp(`^[^,]+, [^,]+, \\S+ ${t("calendar.status.free")}$`));
}
