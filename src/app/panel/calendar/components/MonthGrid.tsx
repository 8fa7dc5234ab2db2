import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/layout";
import { useToday } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import { listMonthWeeks, listWeekDates } from "@/lib/months";

import type { CalendarDay } from "../useMonthDays";

import { DayCell, MAX_GRID_FONT_SCALE } from "./DayCell";

export function WeekdayHeader(): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <Row aria-hidden gap={0}>
      {listWeekDates(useToday()).map((date) => (
        <AppText
          key={date}
          variant="smallStrong"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.column}
        >
          {formatDate(date, "shortWeekday")}
        </AppText>
      ))}
    </Row>
  );
}

interface MonthGridProps {
  month: string;
  days: readonly CalendarDay[];
  hasCounts: boolean;
  onDayPress: (date: string) => void;
}

export function MonthGrid({ month, days, hasCounts, onDayPress }: MonthGridProps): ReactNode {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  // Index keys let a month change update the cells' native views instead of creating new ones.
  return listMonthWeeks(month).map((weekDates, rowIndex) => (
    <Row key={rowIndex} gap={0}>
      {weekDates.map((date, columnIndex) => {
        const day = daysByDate.get(date);
        return (
          <View key={columnIndex} style={styles.column}>
            {day && <DayCell day={day} hasCounts={hasCounts} onPress={onDayPress} />}
          </View>
        );
      })}
    </Row>
  ));
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
