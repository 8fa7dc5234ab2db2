import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Divider } from "@/components/Divider";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useHolidays } from "@/contexts/useHolidays";
import { listHolidayPeriods } from "@/lib/holidays";
import { type DateRange, getDayOfMonth, getMonthRange } from "@/lib/months";

function formatDayRange({ dateFrom, dateTo }: DateRange): string {
  const dates = dateFrom === dateTo ? [dateFrom] : [dateFrom, dateTo];
  return dates.map(getDayOfMonth).join("–");
}

export function MonthHolidays({ month }: { month: string }): ReactNode {
  const periods = listHolidayPeriods(useHolidays(), getMonthRange(month));
  if (periods.length === 0) return null;
  return (
    <Column gap={6} style={styles.holidays}>
      <Divider />
      {periods.map((period) => (
        <Row key={period.dateFrom} accessible gap={spacing.small}>
          <Badge label={formatDayRange(period)} tone="danger" />
          <AppText variant="small" color="secondaryText" style={styles.name}>
            {period.name}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  holidays: { paddingTop: spacing.tiny, paddingHorizontal: spacing.tiny },
  name: { flex: 1 },
});
