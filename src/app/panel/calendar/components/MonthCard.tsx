import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { Card } from "@/components/Card";
import { spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import type { Hall } from "@/lib/api/types";
import { addMonths, getLatestMonth } from "@/lib/months";

import { useMonthDays } from "../useMonthDays";
import { useMonthSwipe } from "../useMonthSwipe";

import { Legend } from "./Legend";
import { MonthBar } from "./MonthBar";
import { MonthGrid, WeekdayHeader } from "./MonthGrid";
import { MonthHolidays } from "./MonthHolidays";

interface MonthCardProps {
  month: string;
  halls: readonly Hall[];
  onMonthChange: (month: string) => void;
  onDayPress: (date: string) => void;
}

export function MonthCard({ month, halls, onMonthChange, onDayPress }: MonthCardProps): ReactNode {
  const { haptics } = useServices();
  const latestMonth = getLatestMonth(useToday());
  const days = useMonthDays(month, halls);
  const hasCounts = halls.length > 1;

  function showMonth(newMonth: string): void {
    if (newMonth === month || newMonth > latestMonth) return;
    haptics.playSelection();
    onMonthChange(newMonth);
  }

  const { swipeGesture, gridStyle } = useMonthSwipe(month, (step) =>
    showMonth(addMonths(month, step)),
  );

  return (
    <Card style={styles.card}>
      <MonthBar month={month} hasNext={month < latestMonth} onChange={showMonth} />
      <WeekdayHeader />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={gridStyle}>
            <MonthGrid month={month} days={days} hasCounts={hasCounts} onDayPress={onDayPress} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Legend days={days} hasCounts={hasCounts} />
      <MonthHolidays month={month} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, padding: spacing.small, paddingBottom: spacing.gap },
  viewport: {
    marginHorizontal: -spacing.small,
    paddingHorizontal: spacing.small,
    overflow: "hidden",
  },
});
