import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { Field } from "@/components/forms/Field";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import type { Alternative } from "@/lib/bookings/alternatives";
import { joinDetails } from "@/lib/text";

interface AlternativeChipsProps {
  alternatives: readonly Alternative[];
  onSelect: (alternative: Alternative) => void;
}

export function AlternativeChips({ alternatives, onSelect }: AlternativeChipsProps): ReactNode {
  const { t } = useTranslation();
  if (alternatives.length === 0) return null;
  return (
    <Field label={t("bookingForm.conflict.alternatives")}>
      <Row gap={0} canWrap style={styles.chips}>
        {alternatives.map(({ hall, session }) => (
          <Chip
            key={`${hall.id}/${session}`}
            label={joinDetails([t(`common.session.${session}`), hall.name])}
            isSelected={false}
            onPress={() => onSelect({ hall, session })}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.small },
});
