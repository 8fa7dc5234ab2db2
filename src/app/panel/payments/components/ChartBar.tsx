import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { MonthTotals } from "@/lib/money/overview";

import { formatCompactAmount } from "../formatCompactAmount";

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 96;
const LABELS_HEIGHT = 44;

interface ChartBarProps extends MonthTotals {
  month: string;
  /** The amount that a bar of full height stands for. */
  scaleAmount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ChartBar({
  month,
  paidAmount,
  balance,
  scaleAmount,
  isSelected,
  onPress,
}: ChartBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, language } = useFormatters();
  const styles = useStyles();
  const totalAmount = paidAmount + balance;
  const label = t("payments.overview.monthSummary", {
    month: formatDate(month, "monthYear"),
    paid: formatAmount(paidAmount),
    balance: formatAmount(balance),
  });
  const height = Math.max((totalAmount / scaleAmount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      {totalAmount > 0 ? (
        <>
          <AppText
            variant="small"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatCompactAmount(totalAmount, language)}
          </AppText>
          <View style={[styles.bar, { height }]}>
            <View style={[styles.paid, { height: (height * paidAmount) / totalAmount }]} />
          </View>
        </>
      ) : (
        <View style={[styles.bar, styles.emptyBar]} />
      )}
      <View style={[styles.month, isSelected && styles.selectedMonth]}>
        <AppText
          variant={isSelected ? "smallStrong" : "small"}
          color={isSelected ? "action" : "secondaryText"}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDate(month, "shortMonth")}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    flex: 1,
    minHeight: MAX_BAR_HEIGHT + LABELS_HEIGHT,
    justifyContent: "flex-end",
    gap: spacing.tiny,
  },
  bar: {
    justifyContent: "flex-end",
    marginHorizontal: spacing.tiny,
    borderRadius: 7,
    overflow: "hidden",
    backgroundColor: colors.actionMuted,
  },
  emptyBar: { height: MIN_BAR_HEIGHT, backgroundColor: colors.freeMarker },
  paid: { backgroundColor: colors.action },
  month: { marginHorizontal: spacing.tiny, paddingVertical: 2, borderRadius: radii.pill },
  selectedMonth: { backgroundColor: colors.actionTint },
}));
