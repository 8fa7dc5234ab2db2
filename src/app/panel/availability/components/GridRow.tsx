import type { ReactNode } from "react";
import { View } from "react-native";

import { describeDate } from "@/app/panel/calendar/dayLabels";
import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { Column, Row } from "@/components/layout";
import { radii, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";
import { useHolidays } from "@/contexts/useHolidays";
import type { Hall } from "@/lib/api/types";
import type { DayResult } from "@/lib/availability/search";

import { DATE_COLUMN_WIDTH, GRID_PADDING } from "../gridLayout";

import { SlotButton, type SlotSelectionProps } from "./SlotButton";

/** A row with more buttons has room only for their icons. */
const MAX_BUTTONS_WITH_TEXT = 2;

interface GridRowProps extends SlotSelectionProps {
  day: DayResult;
  halls: readonly Hall[];
  isLast: boolean;
}

export function GridRow({
  day: { date, slotResults },
  halls,
  isLast,
  ...selectionProps
}: GridRowProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const holidayName = useHolidays()[date];
  const dateLabel = describeDate(date);

  return (
    <View style={[styles.row, isLast && styles.last]}>
      <Row gap={0}>
        <Column gap={0} style={styles.date}>
          <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {formatDate(date, "shortDayMonth")}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {formatDate(date, "shortWeekday")}
          </AppText>
        </Column>
        {halls.map((hall) => (
          <Row key={hall.id} gap={0} isFlexible>
            {slotResults
              .filter(({ slot }) => slot.hallId === hall.id)
              .map((result, _index, hallResults) => (
                <SlotButton
                  key={result.slot.session}
                  result={result}
                  labelPrefix={`${dateLabel}, ${hall.name}`}
                  isHalf={hallResults.length > 1}
                  hasText={halls.length * hallResults.length <= MAX_BUTTONS_WITH_TEXT}
                  {...selectionProps}
                />
              ))}
          </Row>
        ))}
      </Row>
      {holidayName !== undefined && (
        <AppText variant="small" color="danger" style={styles.holiday}>
          {holidayName}
        </AppText>
      )}
      {!isLast && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: GRID_PADDING, backgroundColor: colors.surface },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  date: { width: DATE_COLUMN_WIDTH, paddingLeft: spacing.small },
  divider: { marginHorizontal: spacing.small },
  holiday: { marginTop: -spacing.tiny, paddingLeft: spacing.small, paddingBottom: spacing.small },
}));
