import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { GoldFill } from "@/components/GoldFill";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { radii, sizes, spacing } from "@/constants/theme";

import type { DrawerEntry } from "./drawerEntries";

interface DrawerItemProps {
  entry: DrawerEntry;
  isActive: boolean;
  onPress: () => void;
}

export function DrawerItem({ entry, isActive, onPress }: DrawerItemProps): ReactNode {
  const { t } = useTranslation();
  const color = isActive ? "onGold" : "text";
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.item}>
      {isActive && <GoldFill />}
      <Icon icon={entry.icon} color={color} />
      <AppText variant={isActive ? "subheading" : "bodyMedium"} color={color} style={styles.label}>
        {t(`navigation.${entry.name}`)}
      </AppText>
      {entry.Badge && <entry.Badge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.card,
    paddingHorizontal: spacing.large,
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  label: { flex: 1, fontSize: 16 },
});
