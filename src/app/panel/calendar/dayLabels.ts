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

/** A month repeats a few descriptions some sixty times, and `i18n.t` is slow. */
const cachedDescriptions = new Map<string, string>();

/** `freeHallCount` replaces the status, as in "evening 2 halls free". */
export function describeSession(
  session: HallSession,
  status: SlotStatus,
  freeHallCount?: number,
): string {
  const cacheKey = [getCurrentLanguage(), session, status, freeHallCount].join("/");
  let description = cachedDescriptions.get(cacheKey);
  if (description === undefined) {
    const statusText =
      freeHallCount === undefined
        ? i18n.t(`calendar.status.${status}`)
        : i18n.t("calendar.freeHallCount", { count: freeHallCount });
    description = `${i18n.t(`calendar.session.${session}`)} ${statusText}`;
    cachedDescriptions.set(cacheKey, description);
  }
  return description;
}

export function describeSessions(summaries: readonly SessionSummary[], hasCounts = false): string {
  const descriptions = summaries.map(({ session, status, freeHallCount }) =>
    describeSession(session, status, hasCounts && status === "free" ? freeHallCount : undefined),
  );
  return descriptions.join(", ");
}
