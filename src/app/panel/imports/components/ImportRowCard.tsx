import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Column, Row } from "@/components/layout";
import { type ColorName, spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { Schemas } from "@/lib/api/types";
import type { ImportRow } from "@/lib/spreadsheets";
import { joinDetails } from "@/lib/text";

import { type ImportCell, listCells } from "../importCells";

const STRIPE_COLORS: Record<ImportRow["outcome"], ColorName> = {
  ready: "bookedMarker",
  skipped: "onFreeMarker",
  error: "danger",
};

export function ImportRowCard({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const cells = listCells(row.values, t, useFormatters());

  return (
    <Card stripeColor={STRIPE_COLORS[row.outcome]}>
      <Row align="flex-start">
        <AppText variant="subheading" numberOfLines={2} style={styles.name}>
          {row.values.clientName ?? t("imports.noClient")}
        </AppText>
        <Badge tone="neutral" label={t("imports.rowNumber", { number: row.rowNumber })} />
      </Row>
      {row.errors.map((error) => (
        <RowError key={joinDetails([error.column, error.code])} error={error} />
      ))}
      <Divider />
      <Row gap={spacing.small} align="flex-start" canWrap>
        {cells.map((cell) => (
          <Cell
            key={cell.column}
            cell={cell}
            isDefault={row.defaultedColumns.includes(cell.column)}
          />
        ))}
      </Row>
    </Card>
  );
}

function RowError({ error }: { error: Schemas["ImportRowError"] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormatters();
  const { column, code, text, limit, conflictingRowNumber } = error;
  const formatLimit =
    column === "totalAmount" || column === "paidAmount" ? formatAmount : formatInteger;
  const location = column === null ? t("imports.wholeRow") : t(`imports.columns.${column}`);

  return (
    <Column gap={0}>
      <AppText variant="label" color="danger">
        {text === "" ? location : `${location}: “${text}”`}
      </AppText>
      <AppText variant="caption" color="danger">
        {t(`imports.errors.${code}`, {
          limit: formatLimit(limit ?? 0),
          rowNumber: conflictingRowNumber,
        })}
      </AppText>
    </Column>
  );
}

function Cell({ cell, isDefault }: { cell: ImportCell; isDefault: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={0} style={cell.column === "notes" ? styles.wideCell : styles.cell}>
      <AppText variant="small" color="secondaryText">
        {t(`imports.columns.${cell.column}`)}
      </AppText>
      <AppText variant="label" color={isDefault ? "optionText" : "text"} numberOfLines={3}>
        {joinDetails([cell.text, isDefault && t("imports.defaulted")])}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  cell: { width: "48%" },
  wideCell: { width: "100%" },
});
