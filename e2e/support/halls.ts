import type { Page } from "@playwright/test";

import { getButton, getRadio, openFromMenu, pickDate, t } from "./app";

export async function openHallSetting(page: Page, settingName: "halls" | "closures") {
  await openFromMenu(page, "Settings");
  await getButton(page, t(`settings.${settingName}`)).click();
}

/** Fills and submits the open closure form for all halls. */
export async function submitClosure(page: Page, dateFrom: string, dateTo: string) {
  await pickDate(page, t("closures.form.dateFrom"), dateFrom);
  await pickDate(page, t("closures.form.dateTo"), dateTo);
  await getRadio(page, t("closures.reasons.repairs")).click();
  await getButton(page, t("closures.form.save")).click();
}
