import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { useNow, useToday } from "@/contexts/clock";
import { useTables } from "@/contexts/store";
import { filterOverdue, listDues } from "@/lib/money/dues";

export function OverdueBadge(): ReactNode {
  const { t } = useTranslation();
  const dues = listDues(useTables(), useNow());
  const count = filterOverdue(dues, useToday()).length;
  if (count === 0) return null;
  return <Badge tone="danger" label={t("payments.due.overdueCount", { count })} />;
}
