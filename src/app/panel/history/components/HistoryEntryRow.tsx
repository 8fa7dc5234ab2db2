import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useTables } from "@/contexts/store";
import { createStylesHook } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";
import { joinDetails } from "@/lib/text";

import { ENTRY_APPEARANCES, getEntryKind } from "../entryAppearance";
import { type HistoryEntry, listFieldChanges } from "../fieldChanges";

import { FieldChangeRow } from "./FieldChangeRow";

interface HistoryEntryRowProps {
  entry: HistoryEntry;
  isLast: boolean;
}

export function HistoryEntryRow({ entry, isLast }: HistoryEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tables = useTables();
  const formatters = useFormatters();
  const kind = getEntryKind(entry);
  const fieldChanges = listFieldChanges(entry, tables, formatters);
  const actorName =
    entry.memberId === null
      ? t("history.automatic")
      : (tables.members.get(entry.memberId)?.name ?? t("history.formerMember"));

  return (
    <Row gap={spacing.small} align="stretch">
      <Column gap={0} align="center" style={styles.axis}>
        <IconAvatar {...ENTRY_APPEARANCES[kind]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Card style={styles.card}>
        <Column gap={0}>
          <AppText role="heading" variant="subheading">
            {t(`history.action.${kind}`)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinDetails([actorName, formatters.formatInstant(entry.createdAt, "shortDate")])}
          </AppText>
        </Column>
        {fieldChanges.length > 0 && <Divider />}
        {fieldChanges.map((change) => (
          <FieldChangeRow key={change.label} change={change} />
        ))}
      </Card>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  axis: { paddingTop: spacing.card },
  // Reaches across the list's gap to the next entry's icon.
  connector: {
    flex: 1,
    width: 2,
    marginBottom: -(spacing.gap + spacing.card),
    backgroundColor: colors.actionMuted,
  },
  card: { flex: 1, gap: spacing.small },
}));
