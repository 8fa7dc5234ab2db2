import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePackagePrice } from "@/app/panel/packages/usePackagePrice";
import { AppText } from "@/components/AppText";
import { GoldFill } from "@/components/GoldFill";
import { Touchable } from "@/components/Touchable";
import { FieldErrorText } from "@/components/forms/Field";
import { Column } from "@/components/layout";
import { brand, radii, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { Package } from "@/lib/api/types";
import { joinDetails } from "@/lib/text";

interface PackageCheckboxProps {
  menuPackage: Package;
  /** The package's index in the offer, or -1 if it is not selected. */
  selectionIndex: number;
  isLimitReached: boolean;
  onPress: () => void;
}

/** A selected package takes the colours of its gold card and shows its number in the offer. */
export function PackageCheckbox({
  menuPackage,
  selectionIndex,
  isLimitReached,
  onPress,
}: PackageCheckboxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount } = useFormatters();
  const pricePerGuest = usePackagePrice(menuPackage.id);
  const isSelected = selectionIndex >= 0;
  const details = joinDetails([
    t("packages.itemCount", { count: menuPackage.items.length }),
    pricePerGuest === null ? t("offers.send.noPrice") : formatAmount(pricePerGuest),
  ]);

  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={`${menuPackage.name}, ${details}`}
        aria-checked={isSelected}
        disabled={isLimitReached && !isSelected}
        onPress={onPress}
        style={[styles.row, isSelected && styles.goldBorder]}
      >
        {isSelected && (
          <LinearGradient
            colors={brand.panelGradient}
            end={[1, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Column gap={0} isFlexible>
          <AppText
            variant="display"
            numberOfLines={2}
            style={[styles.name, isSelected && styles.selectedName]}
          >
            {menuPackage.name}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            style={isSelected && styles.selectedDetails}
          >
            {details}
          </AppText>
        </Column>
        <View style={[styles.marker, isSelected && styles.goldBorder]}>
          {isSelected && (
            <>
              <GoldFill />
              <AppText variant="label" color="onGold" allowFontScaling={false}>
                {selectionIndex + 1}
              </AppText>
            </>
          )}
        </View>
      </Touchable>
      {menuPackage.archived && <FieldErrorText message={t("errors.field.archived")} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
    overflow: "hidden",
  },
  marker: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.onFreeMarker,
    overflow: "hidden",
  },
  goldBorder: { borderColor: brand.gold },
  name: { fontSize: 22, lineHeight: 27 },
  selectedName: { color: brand.paleGold },
  selectedDetails: { color: brand.onPanel },
}));
