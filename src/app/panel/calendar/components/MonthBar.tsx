import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Pager } from "@/components/Pager";
import { TextButton } from "@/components/TextButton";
import { Touchable } from "@/components/Touchable";
import { Row } from "@/components/layout";
import { MonthPickerSheet } from "@/components/sheets/MonthPickerSheet";
import { sizes, spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useDialog } from "@/contexts/dialog";
import { useFormatters } from "@/contexts/useFormatters";
import { addMonths, getMonth, getYear } from "@/lib/months";

/** On a narrower screen the month's name is abbreviated. */
const MIN_WIDTH_FOR_FULL_NAME = 360;
/** On a narrower screen the longest name fits only in smaller type. */
const MIN_WIDTH_FOR_FULL_SIZE = 390;

interface MonthBarProps {
  month: string;
  hasNext: boolean;
  onChange: (month: string) => void;
}

export function MonthBar({ month, hasNext, onChange }: MonthBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showDialog } = useDialog();
  const today = useToday();
  const { width } = useWindowDimensions();
  const title = formatDate(month, "monthYear");
  const shortTitle = `${formatDate(month, "shortMonth")} ${getYear(month)}`;

  return (
    <Row gap={0} style={styles.bar}>
      <Touchable
        aria-label={`${t("common.monthPicker.title")}: ${title}`}
        onPress={() => showDialog(<MonthPickerSheet selectedMonth={month} onSelect={onChange} />)}
        style={styles.monthButton}
      >
        <AppText
          aria-live="polite"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.title, width < MIN_WIDTH_FOR_FULL_SIZE && styles.smallTitle]}
        >
          {width < MIN_WIDTH_FOR_FULL_NAME ? shortTitle : title}
        </AppText>
        <Icon icon={ChevronDown} size={16} color="secondaryText" />
      </Touchable>
      <TextButton label={t("common.today")} isTinted onPress={() => onChange(getMonth(today))} />
      <Pager
        previousLabel={t("calendar.previousMonth")}
        nextLabel={t("calendar.nextMonth")}
        hasPrevious
        hasNext={hasNext}
        onStep={(step) => onChange(addMonths(month, step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The last arrow's touch target reaches the edge of the card.
  bar: { marginRight: -spacing.small },
  monthButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingLeft: 6,
  },
  title: { flexShrink: 1 },
  smallTitle: { fontSize: 23 },
});
