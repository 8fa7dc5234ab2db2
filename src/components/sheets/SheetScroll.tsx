import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { type HostInstance, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { ScrollContent } from "@/components/ScrollIntoView";
import { spacing } from "@/constants/theme";

/** Room for the label above an input. */
const LABEL_OFFSET = 40;

/** React Native's types omit the null that it returns while no input has the focus. */
function getFocusedInput(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}

/** Scrolls a sheet's content. The keyboard shrinks it, which can hide the focused input. */
export function SheetScroll({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      // The callback does not run for an input outside this sheet.
      getFocusedInput()?.measureLayout(contentRef.current, (_inputX, inputY) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, inputY - LABEL_OFFSET) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollContent scrollViewRef={scrollViewRef} style={styles.content}>
          {children}
        </ScrollContent>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.large, paddingBottom: spacing.gutter },
});
