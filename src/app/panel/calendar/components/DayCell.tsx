import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { SessionMarkers } from "@/components/SessionMarkers";
import { Touchable } from "@/components/Touchable";
import type { ColorName } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { createStylesHook } from "@/contexts/theme";
import { getDayOfMonth } from "@/lib/months";

import { describeDate, describeSessions } from "../dayLabels";
import type { CalendarDay } from "../useMonthDays";

import { DayBadge } from "./DayBadge";

/** Seven columns leave no room for larger text. */
export const MAX_GRID_FONT_SCALE = 1.25;

interface DayCellProps {
  day: CalendarDay;
  hasCounts: boolean;
  /** Must keep its identity, or every cell renders again. */
  onPress: (date: string) => void;
}

function getNumberColor({ date, holidayName }: CalendarDay, today: string): ColorName {
  if (date === today) return "onAction";
  if (holidayName !== undefined) return "danger";
  return date < today ? "secondaryText" : "text";
}

/** Each clock tick and each step of a save rebuilds all days, and changes few of them. */
function arePropsEqual(previous: DayCellProps, next: DayCellProps): boolean {
  return previous.onPress === next.onPress && JSON.stringify(previous) === JSON.stringify(next);
}

export const DayCell = memo(function DayCell({ day, hasCounts, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { date, summaries, badges, holidayName } = day;
  const isToday = date === today;
  const labelParts = [
    describeDate(date),
    describeSessions(summaries, hasCounts),
    ...badges.map((kind) => t(`calendar.badge.${kind}`)),
    holidayName,
    isToday && t("common.today"),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.number,
          holidayName !== undefined && styles.holiday,
          isToday && styles.today,
        ]}
      >
        <AppText
          variant={isToday ? "bodyStrong" : "bodyMedium"}
          color={getNumberColor(day, today)}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={[styles.markers, date < today && styles.past]}>
        <SessionMarkers summaries={summaries} hasCounts={hasCounts} />
      </View>
      {badges.map((kind, index) => (
        <View key={kind} style={index === 0 ? styles.firstBadge : styles.secondBadge}>
          <DayBadge kind={kind} />
        </View>
      ))}
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createStylesHook((colors) => ({
  cell: { minHeight: 54, alignItems: "center", justifyContent: "center", gap: 2, padding: 2 },
  number: {
    minWidth: 26,
    minHeight: 23,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
  },
  holiday: { backgroundColor: colors.dangerTint },
  today: { backgroundColor: colors.action },
  markers: { alignSelf: "stretch", alignItems: "center" },
  past: { opacity: 0.45 },
  firstBadge: { position: "absolute", top: 0, left: "50%", marginLeft: 9 },
  secondBadge: { position: "absolute", top: 0, right: "50%", marginRight: 9 },
}));
