/** Screen reader labels, such as "Saturday 12 June, daytime booked, evening free". */

import { getCurrentLanguage, i18n } from "@/i18n";
import type { HallSession } from "@/lib/api/types";
import type { SessionSummary } from "@/lib/availability/sessionSummary";
import type { SlotStatus } from "@/lib/availability/slots";
import { formatDate } from "@/lib/formatting";

export function describeDate(date: string): string {
  // A screen reader pauses at a comma, so commas only separate the parts of a label.
  return formatDate(date, "weekdayDayMonth", getCurrentLanguage()).replace(",", "");
}

export function describeSession(session: HallSession, status: SlotStatus): string {
  return `${i18n.t(`calendar.session.${session}`)} ${i18n.t(`calendar.status.${status}`)}`;
}

export function describeSessions(summaries: readonly SessionSummary[], hasCounts = false): string {
  const descriptions = summaries.map(({ session, status, freeHallCount: count }) =>
    hasCounts && status === "free"
      ? `${i18n.t(`calendar.session.${session}`)} ${i18n.t("calendar.freeHallCount", { count })}`
      : describeSession(session, status),
  );
  return descriptions.join(", ");
}
