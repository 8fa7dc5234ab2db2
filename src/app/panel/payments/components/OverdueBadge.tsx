import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { useDeferredTables } from "@/contexts/store";
import { useStatusTime } from "@/contexts/useStatusTime";
import { countOverdue } from "@/lib/money/dues";

export function OverdueBadge(): ReactNode {
  const { t } = useTranslation();
  const tables = useDeferredTables();
  const now = useStatusTime();
  const count = useMemo(() => countOverdue(tables, now), [tables, now]);
  if (count === 0) return null;
  return <Badge tone="danger" label={t("payments.due.overdueCount", { count })} />;
}
