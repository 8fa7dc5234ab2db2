import X from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/layout";
import { radii, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

import { SheetScroll } from "./SheetScroll";
import { useAndroidBack } from "./useAndroidBack";
import { useSheetMotion } from "./useSheetMotion";

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  titleVariant?: "title" | "display";
  /** A row of buttons that stays visible while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A bottom sheet. It fills its parent: a route in `SHEET_ROUTE_NAMES`, or the slot of `showDialog`. */
export function Sheet({
  title,
  subtitle,
  titleVariant = "title",
  footer,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, backdropStyle } = useSheetMotion(onClose);
  useAndroidBack(onClose);

  // On Android, an input of the screen beneath would keep the focus and the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.section }]}
      >
        <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row align="flex-start" gap={0} style={styles.header}>
                <Column gap={0} isFlexible style={styles.titles}>
                  <AppText role="heading" variant={titleVariant} numberOfLines={3}>
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  )}
                </Column>
                <IconButton icon={X} color="text" label={t("common.close")} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <SheetScroll>{children}</SheetScroll>
          {footer ? (
            <Row gap={spacing.small} style={styles.footer}>
              {footer}
            </Row>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.large, paddingRight: spacing.tiny, paddingVertical: spacing.tiny },
  titles: { paddingVertical: spacing.small },
  footer: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.small,
    paddingBottom: spacing.gutter,
  },
}));
