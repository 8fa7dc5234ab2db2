import { i18n } from ".";

/** Describes the day that is `dayOffset` days after today, such as "Tomorrow" or "3 days ago". */
export function describeDayOffset(dayOffset: number): string {
  if (dayOffset < -1) return i18n.t("common.daysAgo", { dayCount: -dayOffset });
  if (dayOffset === -1) return i18n.t("common.yesterday");
  if (dayOffset === 0) return i18n.t("common.today");
  if (dayOffset === 1) return i18n.t("common.tomorrow");
  return i18n.t("common.inDays", { dayCount: dayOffset });
}
