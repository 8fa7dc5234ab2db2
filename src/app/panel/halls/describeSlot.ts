import { getCurrentLanguage, i18n } from "@/i18n";
import type { Slot } from "@/lib/availability/slots";
import { formatDate } from "@/lib/formatting";
import type { Tables } from "@/lib/sync/tables";
import { joinDetails } from "@/lib/text";

/** Returns a line such as "20 Jun 2027 · Evening · Kristal". */
export function describeSlot({ date, session, hallId }: Slot, tables: Tables): string {
  return joinDetails([
    formatDate(date, "shortDate", getCurrentLanguage()),
    i18n.t(`common.session.${session}`),
    tables.halls.get(hallId)?.name,
  ]);
}
