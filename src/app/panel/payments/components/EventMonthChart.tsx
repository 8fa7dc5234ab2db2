import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/layout";
import { type ColorName, spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useDeferredTables } from "@/contexts/store";
import { useColors } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";
import { useStatusTime } from "@/contexts/useStatusTime";
import { sumByEventMonth } from "@/lib/money/overview";
import { addMonths, getMonth } from "@/lib/months";

import { ChartBar } from "./ChartBar";

const WIDE_WINDOW_WIDTH = 360;
/** Halls sell months ahead, so the first page looks forward more than back. */
const PAST_MONTH_COUNT = 1;
const EMPTY_TOTALS = { paidAmount: 0, balance: 0 };

/** Paid and open amounts by the month of the event. Renders nothing until a booking has a price. */
export function EventMonthChart(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const tables = useDeferredTables();
  const now = useStatusTime();
  const currentMonth = getMonth(useToday());
  const barCount = useWindowDimensions().width >= WIDE_WINDOW_WIDTH ? 7 : 6;
  const [firstMonth, setFirstMonth] = useState(addMonths(currentMonth, -PAST_MONTH_COUNT));
  const [selectedMonth, setSelectedMonth] = useState(currentMonth);
  const totalsByMonth = useMemo(() => sumByEventMonth(tables, now), [tables, now]);
  if (totalsByMonth.size === 0) return null;

  const bars = Array.from({ length: barCount }, (_, index) => {
    const month = addMonths(firstMonth, index);
    return { month, ...(totalsByMonth.get(month) ?? EMPTY_TOTALS) };
  });
  const scaleAmount = Math.max(1, ...bars.map((bar) => bar.paidAmount + bar.balance));
  const { paidAmount, balance } = totalsByMonth.get(selectedMonth) ?? EMPTY_TOTALS;

  function shiftMonths(monthCount: number): void {
    setFirstMonth(addMonths(firstMonth, monthCount));
    setSelectedMonth(addMonths(selectedMonth, monthCount));
  }

  return (
    <Card>
      <Row gap={0} style={styles.header}>
        <Column gap={0} isFlexible>
          <AppText role="heading" variant="subheading">
            {t("payments.overview.chartTitle")}
          </AppText>
          <AppText aria-live="polite" variant="caption" color="secondaryText">
            {formatDate(selectedMonth, "monthYear")}
          </AppText>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t("payments.overview.earlierMonths")}
          onPress={() => shiftMonths(-barCount)}
        />
        <IconButton
          icon={ChevronRight}
          label={t("payments.overview.laterMonths")}
          onPress={() => shiftMonths(barCount)}
        />
      </Row>
      <Row role="radiogroup" aria-label={t("payments.overview.chartTitle")} gap={0} align="stretch">
        {bars.map((bar) => (
          <ChartBar
            key={bar.month}
            {...bar}
            scaleAmount={scaleAmount}
            isSelected={bar.month === selectedMonth}
            onPress={() => setSelectedMonth(bar.month)}
          />
        ))}
      </Row>
      <Row justify="space-evenly" gap={spacing.tiny} canWrap>
        <LegendItem
          color="action"
          label={t("payments.paidAmount", { amount: formatAmount(paidAmount) })}
        />
        <LegendItem
          color="actionMuted"
          label={t("payments.balanceAmount", { amount: formatAmount(balance) })}
        />
      </Row>
    </Card>
  );
}

function LegendItem({ color, label }: { color: ColorName; label: string }): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <Row gap={spacing.tiny}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.tiny, marginRight: -spacing.gap, marginBottom: -spacing.tiny },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
