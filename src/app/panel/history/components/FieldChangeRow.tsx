import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";

import type { FieldChange } from "../fieldChanges";

export function FieldChangeRow({ change }: { change: FieldChange }): ReactNode {
  const { t } = useTranslation();
  const { label, oldText, newText } = change;
  const description =
    oldText === null ? `${label}: ${newText}` : t("history.change", { label, oldText, newText });
  return (
    <Row accessible aria-label={description} gap={spacing.small} align="flex-start">
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <Column gap={0} isFlexible>
        {oldText !== null && (
          <AppText variant="caption" color="secondaryText" style={styles.oldValue}>
            {oldText}
          </AppText>
        )}
        <AppText variant="label">{newText}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: "38%" },
  oldValue: { textDecorationLine: "line-through" },
});
