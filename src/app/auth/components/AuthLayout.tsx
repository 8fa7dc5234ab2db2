import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ScrollContent } from "@/components/ScrollIntoView";
import { Column } from "@/components/layout";
import { brand, radii, sizes, spacing } from "@/constants/theme";
import { ColorSchemeContext } from "@/contexts/theme";

import { AuthTopBar } from "./AuthTopBar";
import { BrandHeader } from "./BrandHeader";

/** Keeps the link or hint under the last field, and the gold button, above the keyboard. */
const KEYBOARD_OFFSET = sizes.touchTarget + sizes.button + 2 * spacing.section;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  description?: ReactNode;
  /** The first screen of its stack has the full brand and no back button. */
  isFirstScreen?: boolean;
  /** Links on the dark panel under the card. */
  footer?: ReactNode;
}

/** The dark brand panel with a card that is white in both colour schemes. */
export function AuthLayout({
  title,
  description,
  isFirstScreen = false,
  footer,
  children,
}: AuthLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <LinearGradient colors={brand.panelGradient} style={[styles.panel, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <ScrollContent scrollViewRef={scrollViewRef} style={styles.content}>
          <AuthTopBar hasBackButton={!isFirstScreen} />
          <View style={styles.column}>
            <BrandHeader isFull={isFirstScreen} />
            <ColorSchemeContext value="light">
              <Card style={styles.card}>
                <Column gap={spacing.tiny}>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  {description !== undefined && (
                    <AppText color="secondaryText">{description}</AppText>
                  )}
                </Column>
                {children}
              </Card>
            </ColorSchemeContext>
            <View style={styles.footer}>{footer}</View>
          </View>
        </ScrollContent>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { flexGrow: 1 },
  column: { flexGrow: 1, alignSelf: "center", width: "100%", maxWidth: 460, paddingHorizontal: 20 },
  card: { gap: spacing.gutter, padding: 18, borderRadius: radii.sheet },
  footer: { flexGrow: 1, alignItems: "center", paddingVertical: spacing.gutter },
});
