import { DrawerActions, useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Menu from "lucide-react-native/icons/menu";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout";
import { radii, sizes, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

const LEADING_BUTTONS = {
  menu: { icon: Menu, labelKey: "common.openMenu" },
  back: { icon: ChevronLeft, labelKey: "common.back" },
  close: { icon: X, labelKey: "common.close" },
} as const;

export interface HeaderProps {
  title: string;
  leadingButton?: keyof typeof LEADING_BUTTONS;
  /** An `IconButton`, or a row of two. */
  headerAction?: ReactNode;
}

export function Header({ title, leadingButton = "back", headerAction }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [actionWidth, setActionWidth] = useState(sizes.touchTarget);
  const { icon, labelKey } = LEADING_BUTTONS[leadingButton];

  function runLeadingAction(): void {
    if (leadingButton === "menu") navigation.dispatch(DrawerActions.openDrawer());
    else navigation.goBack();
  }

  return (
    <Row gap={spacing.tiny} style={styles.header}>
      <IconButton icon={icon} size={24} label={t(labelKey)} onPress={runLeadingAction} />
      <Row gap={0} isFlexible>
        <View style={[styles.spacer, { width: Math.max(0, actionWidth - sizes.touchTarget) }]} />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      </Row>
      <View
        style={styles.action}
        onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
      >
        {headerAction}
      </View>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: radii.section,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The spacer balances a second action to centre the title, until the title needs its room.
  spacer: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 0, maxWidth: "100%" },
  action: { minWidth: sizes.touchTarget },
}));
