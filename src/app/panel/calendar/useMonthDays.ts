import { useNow } from "@/contexts/clock";
import { useTables } from "@/contexts/store";
import { useSyncStates } from "@/contexts/syncStates";
import { useHolidays } from "@/contexts/useHolidays";
import type { Hall } from "@/lib/api/types";
import { type SessionSummary, summarizeSessions } from "@/lib/availability/sessionSummary";
import { isOptionExpiring } from "@/lib/bookings/status";
import { getMonthRange, listDates } from "@/lib/months";

export type DayBadgeKind = "expiring" | "pending" | "failed";

export interface CalendarDay {
  date: string;
  summaries: SessionSummary[];
  badges: DayBadgeKind[];
  holidayName?: string;
}

/** Returns what each day cell of `month` shows for `halls`. */
export function useMonthDays(month: string, halls: readonly Hall[]): CalendarDay[] {
  const tables = useTables();
  const now = useNow();
  const syncStates = useSyncStates();
  const holidays = useHolidays();

  function listBadges(summaries: SessionSummary[]): DayBadgeKind[] {
    const bookings = summaries.flatMap((summary) => summary.bookings);
    const bookingSyncStates = bookings.map(({ id }) => syncStates.get(id));
    const badges: DayBadgeKind[] = [];
    if (bookings.some((booking) => isOptionExpiring(booking, now))) badges.push("expiring");
    if (bookingSyncStates.includes("failed")) badges.push("failed");
    else if (bookingSyncStates.includes("pending")) badges.push("pending");
    return badges;
  }

  return listDates(getMonthRange(month)).map((date) => {
    const summaries = summarizeSessions(tables, halls, date, now);
    return { date, summaries, badges: listBadges(summaries), holidayName: holidays[date] };
  });
}
