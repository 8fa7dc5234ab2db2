import { type PropsWithChildren, type ReactNode, useContext, useRef } from "react";
import { type ScrollViewProps, StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { ScrollContent } from "@/components/ScrollIntoView";
import { sizes } from "@/constants/theme";

import { FooterHeightContext } from "./Screen";
import { useContentStyle } from "./useContentStyle";

type ScreenScrollProps = PropsWithChildren<Pick<ScrollViewProps, "refreshControl">>;

/** Scrolls a screen's cards and keeps the focused field above the keyboard and the footer. */
export function ScreenScroll({ refreshControl, children }: ScreenScrollProps): ReactNode {
  const footerHeight = useContext(FooterHeightContext);
  const contentStyle = useContentStyle();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + sizes.input}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <ScrollContent scrollViewRef={scrollViewRef} style={contentStyle}>
        {children}
      </ScrollContent>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
