import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Touchable } from "@/components/Touchable";
import { Column, Row } from "@/components/layout";
import { radii, sizes, spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { createStylesHook } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { SlotFilter } from "@/lib/availability/search";
import { toggleItem } from "@/lib/collections";
import { getWeekday } from "@/lib/dates";
import { listWeekDates } from "@/lib/months";

interface SlotFilterFieldsProps {
  value: SlotFilter;
  onChange: (filter: SlotFilter) => void;
}

export function SlotFilterFields({ value, onChange }: SlotFilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <WeekdayToggles
        weekdays={value.weekdays}
        onChange={(weekdays) => onChange({ ...value, weekdays })}
      />
      <SegmentedControl
        label={t("availability.session")}
        options={[
          { value: "any", label: t("availability.anySession") },
          { value: "day", label: t("common.session.day") },
          { value: "evening", label: t("common.session.evening") },
        ]}
        value={value.session}
        onChange={(session) => onChange({ ...value, session })}
      />
    </Column>
  );
}

interface WeekdayTogglesProps {
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

function WeekdayToggles({ weekdays, onChange }: WeekdayTogglesProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { haptics } = useServices();
  const weekDates = listWeekDates(useToday());

  function toggleWeekday(weekday: number): void {
    haptics.playSelection();
    onChange(toggleItem(weekdays, weekday));
  }

  return (
    <Row gap={spacing.tiny}>
      {weekDates.map((date) => {
        const weekday = getWeekday(date);
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatDate(date, "weekday")}
            aria-checked={isSelected}
            hitSlop={spacing.tiny / 2}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? "onAction" : "text"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDate(date, "shortWeekday")}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  circle: {
    width: "100%",
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
