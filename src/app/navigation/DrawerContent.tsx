import type { DrawerContentComponentProps } from "@react-navigation/drawer";
import { useDrawerStatus } from "@react-navigation/drawer";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TrialCard } from "@/app/panel/trial/components/TrialCard";
import { AppText } from "@/components/AppText";
import { Logo } from "@/components/Logo";
import { brand, spacing } from "@/constants/theme";
import { useBusiness, useMember } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { listActiveHalls } from "@/lib/halls";
import { joinDetails } from "@/lib/text";

import { DrawerItem } from "./DrawerItem";
import { DRAWER_ENTRIES } from "./drawerEntries";

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";
  const entries = DRAWER_ENTRIES.filter((entry) => state.routeNames.includes(entry.name));

  return (
    <View aria-hidden={!isOpen} style={styles.drawer}>
      {isOpen && <StatusBar style="light" />}
      <BusinessPanel />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.card }]}
      >
        <View>
          {entries.map((entry) => (
            <DrawerItem
              key={entry.name}
              entry={entry}
              isActive={entry.name === state.routeNames[state.index]}
              onPress={() => {
                navigation.navigate(entry.name);
                navigation.closeDrawer();
              }}
            />
          ))}
        </View>
        <TrialCard />
      </ScrollView>
    </View>
  );
}

function BusinessPanel(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const business = useBusiness();
  const { role } = useMember();
  const hallCount = listActiveHalls(useTable("halls")).length;

  return (
    <LinearGradient
      colors={brand.panelGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.panel, { paddingTop: insets.top + spacing.large }]}
    >
      <Logo size={44} />
      <AppText variant="display" numberOfLines={2} style={styles.businessName}>
        {business.name}
      </AppText>
      <AppText variant="caption" style={styles.details}>
        {joinDetails([t(`common.role.${role}`), t("navigation.hallCount", { count: hallCount })])}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "space-between", gap: spacing.gap, padding: spacing.gap },
  panel: { paddingHorizontal: 22, paddingBottom: spacing.large },
  businessName: { marginTop: spacing.tiny, color: brand.paleGold },
  details: { color: brand.onPanel },
});
