import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";

interface MonthHeaderProps {
  firstDate: string;
  bookingCount: number;
}

export function MonthHeader({ firstDate, bookingCount }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Row align="baseline" justify="space-between" canWrap style={styles.header}>
      <AppText role="heading" variant="display">
        {formatDate(firstDate, "monthYear")}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t("bookings.list.bookingCount", { count: bookingCount })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.tiny },
});
