import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { TextButton } from "@/components/TextButton";
import { Row } from "@/components/layout";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { formatAmountText } from "@/lib/money/amountText";

interface TotalSuggestionProps {
  guestCount: number | null;
  packageId: string | null;
  totalText: string;
  /** Applies each new suggestion without a tap. */
  isAutomatic: boolean;
  onApply: (totalText: string) => void;
}

/** Suggests the guest count times the package's price as the total. */
export function TotalSuggestion({
  guestCount,
  packageId,
  totalText,
  isAutomatic,
  onApply,
}: TotalSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, language } = useFormatters();
  const pricePerGuest = useTable("packagePrices").get(packageId ?? "")?.pricePerGuest ?? 0;
  const count = guestCount ?? 0;
  const suggestedAmount = count * pricePerGuest;
  const suggestedText = suggestedAmount === 0 ? "" : formatAmountText(suggestedAmount, language);
  const isApplied = totalText === suggestedText;

  useEffect(() => {
    if (isAutomatic && !isApplied) onApply(suggestedText);
  }, [isAutomatic, isApplied, suggestedText, onApply]);

  if (suggestedAmount === 0) return null;
  return (
    <Row>
      <AppText variant="caption" color="secondaryText" style={styles.calculation}>
        {t("payments.price.calculation", {
          guests: t("common.guestCount", { count }),
          price: formatAmount(pricePerGuest),
        })}
      </AppText>
      {!isApplied && !isAutomatic && (
        <TextButton
          label={t("payments.price.useSuggestion", { amount: formatAmount(suggestedAmount) })}
          isTinted
          onPress={() => onApply(suggestedText)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  calculation: { flex: 1 },
});
