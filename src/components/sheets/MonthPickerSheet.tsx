import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Pager } from "@/components/Pager";
import { Touchable } from "@/components/Touchable";
import { Row } from "@/components/layout";
import { radii, spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useDialog } from "@/contexts/dialog";
import { createStylesHook } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";
import { addMonths, getLatestMonth, getMonth, getYear, MONTHS_PER_YEAR } from "@/lib/months";

import { Sheet } from "./Sheet";

interface MonthPickerSheetProps {
  selectedMonth: string;
  /** The first page starts at this month. Without it, each page is a calendar year. */
  minimumMonth?: string;
  footer?: ReactNode;
  onSelect: (month: string) => void;
}

function findPageStart(selectedMonth: string, minimumMonth?: string): string {
  let pageStart = minimumMonth ?? `${getYear(selectedMonth)}-01`;
  while (addMonths(pageStart, MONTHS_PER_YEAR) <= selectedMonth) {
    pageStart = addMonths(pageStart, MONTHS_PER_YEAR);
  }
  return pageStart;
}

/** A dialog that shows twelve months at a time. */
export function MonthPickerSheet({
  selectedMonth,
  minimumMonth,
  footer,
  onSelect,
}: MonthPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { hideDialog } = useDialog();
  const latestMonth = getLatestMonth(useToday());
  const [pageStart, setPageStart] = useState(() => findPageStart(selectedMonth, minimumMonth));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(pageStart, index));
  const years = [...new Set(months.map(getYear))];

  function selectMonth(month: string): void {
    hideDialog();
    onSelect(month);
  }

  return (
    <Sheet title={t("common.monthPicker.title")} footer={footer} onClose={hideDialog}>
      <Pager
        previousLabel={t("common.monthPicker.previousYear")}
        nextLabel={t("common.monthPicker.nextYear")}
        hasPrevious={pageStart !== minimumMonth}
        hasNext={!months.includes(latestMonth)}
        onStep={(step) => setPageStart(addMonths(pageStart, step * MONTHS_PER_YEAR))}
      >
        <AppText aria-live="polite" variant="display">
          {years.join(" – ")}
        </AppText>
      </Pager>
      <Row gap={spacing.small} align="stretch" canWrap>
        {months.map((month) => (
          <MonthButton
            key={month}
            month={month}
            hasYear={years.length > 1}
            isSelected={month === selectedMonth}
            isDisabled={month > latestMonth}
            onPress={() => selectMonth(month)}
          />
        ))}
      </Row>
    </Sheet>
  );
}

interface MonthButtonProps {
  month: string;
  hasYear: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function MonthButton({
  month,
  hasYear,
  isSelected,
  isDisabled,
  onPress,
}: MonthButtonProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isCurrent = month === getMonth(useToday());
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(month, "monthYear")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.month, isCurrent && styles.current, isSelected && styles.selected]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? "onAction" : "text"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatDate(month, "month")}
      </AppText>
      {hasYear && (
        <AppText variant="small" color={isSelected ? "onAction" : "secondaryText"}>
          {getYear(month)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  month: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  current: { borderColor: colors.action },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
