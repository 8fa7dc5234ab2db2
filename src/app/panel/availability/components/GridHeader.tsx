import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Pager } from "@/components/Pager";
import { Column, Row } from "@/components/layout";
import { radii, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

import { DATE_COLUMN_WIDTH, GRID_PADDING } from "../gridLayout";
import type { HallPage } from "../useHallPage";

export function GridHeader({ year, hallPage }: { year: string; hallPage: HallPage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visibleHalls, startIndex, hallCount, stepPage } = hallPage;
  const endIndex = startIndex + visibleHalls.length;
  const positions = [...new Set([startIndex + 1, endIndex])].join("–");

  return (
    <View style={styles.header}>
      {visibleHalls.length < hallCount && (
        <Pager
          previousLabel={t("availability.previousHalls")}
          nextLabel={t("availability.nextHalls")}
          hasPrevious={startIndex > 0}
          hasNext={endIndex < hallCount}
          onStep={stepPage}
        >
          <AppText aria-live="polite" variant="label" color="action">
            {t("availability.hallPage", { positions, hallCount })}
          </AppText>
        </Pager>
      )}
      <Row gap={0} style={styles.columns}>
        <AppText variant="label" color="secondaryText" style={styles.year}>
          {year}
        </AppText>
        {visibleHalls.map(({ id, name, capacity }) => (
          <Column key={id} gap={0} isFlexible style={styles.hall}>
            <AppText variant="label" align="center" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="small" color="secondaryText" align="center" numberOfLines={1}>
              {t("calendar.day.capacity", { capacity })}
            </AppText>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  columns: { paddingHorizontal: GRID_PADDING, paddingVertical: spacing.small },
  year: { width: DATE_COLUMN_WIDTH, paddingLeft: spacing.small },
  hall: { paddingHorizontal: spacing.tiny },
}));
