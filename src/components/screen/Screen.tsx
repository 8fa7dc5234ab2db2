import { LinearGradient } from "expo-linear-gradient";
import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { createStylesHook, useColors } from "@/contexts/theme";

import { Header, type HeaderProps } from "./Header";

/** The footer's height without the safe area, or 0 on a screen without one. */
export const FooterHeightContext = createContext(0);

export interface ScreenProps extends PropsWithChildren<HeaderProps> {
  /** Stays under the header while the content scrolls: banners, a search field, filters. */
  toolbar?: ReactNode;
  /** The main actions, in a row that stays above the keyboard and the safe area. */
  footer?: ReactNode;
}

/** The frame of every screen. Its child is usually a `ScreenScroll` or a `ScreenList`. */
export function Screen({ toolbar, footer, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <LinearGradient colors={[colors.backgroundTop, colors.backgroundBottom]} style={styles.fill}>
      <Column
        style={[styles.top, { paddingTop: Math.max(insets.top + spacing.tiny, spacing.gutter) }]}
      >
        <Header {...headerProps} />
        {toolbar}
      </Column>
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.fill}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <Row
            gap={spacing.small}
            style={styles.footerRow}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  top: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tiny },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerRow: { padding: spacing.gutter },
}));
