import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";

import { type DialogActions, DialogContext } from "@/contexts/dialog";

import { ToastViewport } from "./ToastViewport";

/** Equals the fade of a sheet route. */
const EXIT_ANIMATION = FadeOut.duration(160);

/**
 * Draws a screen's dialogs and toasts inside that screen. A native modal would fail on iOS when
 * one dialog opens while another closes, and an overlay at the root would be under modal routes.
 */
function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const actions = useMemo<DialogActions>(
    () => ({
      showDialog(newDialog) {
        Keyboard.dismiss();
        setDialog(newDialog);
      },
      hideDialog: () => setDialog(null),
    }),
    [],
  );

  return (
    <DialogContext value={actions}>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.screen}>
        {children}
      </View>
      {dialog !== null && (
        <Animated.View exiting={EXIT_ANIMATION} style={styles.dialog}>
          {dialog}
        </Animated.View>
      )}
      <ToastViewport />
    </DialogContext>
  );
}

/** The `screenLayout` of every stack navigator. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <OverlayHost>{children}</OverlayHost>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  dialog: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
});
