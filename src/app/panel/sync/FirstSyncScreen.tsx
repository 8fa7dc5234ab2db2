import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { brand } from "@/constants/theme";
import { ColorSchemeContext } from "@/contexts/theme";

import { FirstSyncError } from "./components/FirstSyncError";
import { FirstSyncProgress } from "./components/FirstSyncProgress";
import { useFirstSync } from "./useFirstSync";

/** The same as the splash screen's in app.config.ts. */
const SPLASH_COLORS = { light: brand.panelGradient[0], dark: brand.panelGradient[1] };

/** Shown until the device has records. On a normal start it looks exactly like the splash screen. */
export function FirstSyncScreen(): ReactNode {
  const backgroundColor = SPLASH_COLORS[useContext(ColorSchemeContext)];
  const { isLoaded, problem, retrySync } = useFirstSync();

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <StatusBar style="light" />
      {(isLoaded || problem !== null) && (
        <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
          <LinearGradient colors={brand.panelGradient} style={styles.screen} />
        </Animated.View>
      )}
      <ColorSchemeContext value="dark">
        {problem === null ? (
          <FirstSyncProgress isDownloading={isLoaded} />
        ) : (
          <FirstSyncError problem={problem} onRetry={retrySync} />
        )}
      </ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
