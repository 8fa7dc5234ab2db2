import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { Field } from "@/components/forms/Field";
import { spacing } from "@/constants/theme";

import { OFFER_LANGUAGES, type OfferForm } from "../offerForm";

export function OfferOptions({ form: { control } }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { field: showPrices } = useController({ control, name: "showPrices" });
  const { field: language } = useController({ control, name: "language" });
  const languageOptions = OFFER_LANGUAGES.map((value) => ({
    value,
    label: t(`offers.send.languages.${value}`),
  }));

  return (
    <Card style={styles.card}>
      <SwitchRow
        title={t("offers.send.showPrices")}
        subtitle={t("offers.send.showPricesHint")}
        value={showPrices.value}
        onChange={showPrices.onChange}
      />
      <Field label={t("offers.send.language")}>
        <SegmentedControl
          label={t("offers.send.language")}
          options={languageOptions}
          value={language.value}
          onChange={language.onChange}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tiny },
});
