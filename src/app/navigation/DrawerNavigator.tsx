import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReminderEffects } from "@/app/panel/notifications/components/ReminderEffects";
import { useMember } from "@/contexts/membership";
import { createStylesHook } from "@/contexts/theme";

import { DrawerContent } from "./DrawerContent";
import { DRAWER_ENTRIES } from "./drawerEntries";
import type { DrawerParamList } from "./routes";

const Drawer = createDrawerNavigator<DrawerParamList>();

export function DrawerNavigator(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { role } = useMember();
  const entries = DRAWER_ENTRIES.filter((entry) => role === "owner" || !entry.isOwnerOnly);

  return (
    <>
      <Drawer.Navigator
        drawerContent={(drawerProps) => <DrawerContent {...drawerProps} />}
        screenOptions={{
          headerShown: false,
          // Visited screens stay mounted, and would otherwise rebuild their lists at every save.
          freezeOnBlur: true,
          drawerType: "front",
          drawerStyle: styles.drawer,
          overlayStyle: styles.overlay,
          overlayAccessibilityLabel: t("navigation.closeMenu"),
        }}
      >
        {entries.map(({ name, component }) => (
          <Drawer.Screen key={name} name={name} component={component} />
        ))}
      </Drawer.Navigator>
      <ReminderEffects />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { backgroundColor: colors.backdrop },
  drawer: {
    width: 288,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surface,
  },
}));
