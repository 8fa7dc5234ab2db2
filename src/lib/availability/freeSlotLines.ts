import { i18n } from "@/i18n";
import type { Language } from "@/lib/api/types";
import { groupBy } from "@/lib/collections";
import { formatDate } from "@/lib/formatting";
import { addMonths, getMonth, MONTHS_PER_YEAR } from "@/lib/months";
import { joinDetails } from "@/lib/text";

import type { Availability } from "./search";

/**
 * Returns one line per free slot, such as "12 Jun Sat – evening". A line names its hall if there
 * are several, and its year if the month's name alone would mean an earlier year.
 */
export function formatFreeSlotLines(
  { freeSlots, halls }: Pick<Availability, "freeSlots" | "halls">,
  today: string,
  language: Language,
): string[] {
  const sessionNames = i18n.t("calendar.session", { lng: language, returnObjects: true });
  const hallNames = new Map(halls.map(({ id, name }) => [id, name]));
  const firstAmbiguousMonth = addMonths(getMonth(today), MONTHS_PER_YEAR);

  return [...groupBy(freeSlots, (slot) => slot.date)].flatMap(([date, slots]) => {
    const style = getMonth(date) < firstAmbiguousMonth ? "shortDayMonth" : "shortDate";
    const day = `${formatDate(date, style, language)} ${formatDate(date, "shortWeekday", language)}`;
    return slots.map(({ session, hallId }) =>
      joinDetails([`${day} – ${sessionNames[session]}`, halls.length > 1 && hallNames.get(hallId)]),
    );
  });
}
