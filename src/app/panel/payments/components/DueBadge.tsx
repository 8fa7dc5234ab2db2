import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { useToday } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import { countDaysBetween } from "@/lib/dates";
import { hasOpenBalance, type MoneySummary } from "@/lib/money/summary";
import { getYear } from "@/lib/months";

interface DueBadgeProps {
  summary: MoneySummary;
  eventDate: string;
}

export function DueBadge({ summary, eventDate }: DueBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { nextDueDate } = summary;
  const dayCount = countDaysBetween(today, nextDueDate ?? eventDate);

  if (!hasOpenBalance(summary)) {
    return <Badge tone="booked" icon={Check} label={t("payments.paidInFull")} />;
  }
  if (dayCount < 0) {
    return <Badge tone="danger" label={t("payments.due.late", { count: -dayCount })} />;
  }
  if (dayCount === 0) return <Badge tone="option" label={t("payments.due.today")} />;
  if (nextDueDate === null) return <Badge tone="neutral" label={t("payments.due.atEvent")} />;

  const isThisYear = getYear(nextDueDate) === getYear(today);
  const date = formatDate(nextDueDate, isThisYear ? "shortDayMonth" : "shortDate");
  return <Badge tone="option" label={t("payments.due.on", { date })} />;
}
