import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useContext } from "react";

import { AuthNavigator } from "@/app/auth/AuthNavigator";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { type ColorScheme, colorsByScheme } from "@/constants/theme";
import { QueryProvider } from "@/contexts/QueryProvider";
import { StoreProvider } from "@/contexts/StoreProvider";
import { useAuth } from "@/contexts/auth";
import { ColorSchemeContext } from "@/contexts/theme";

import { PanelNavigator } from "./PanelNavigator";

/** A navigator's background shows during transitions, and is otherwise grey or black. */
function buildTheme(colorScheme: ColorScheme): Theme {
  const theme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  const background = colorsByScheme[colorScheme].backgroundBottom;
  return { ...theme, colors: { ...theme.colors, background } };
}

const THEMES = { light: buildTheme("light"), dark: buildTheme("dark") };

interface RootNavigatorProps {
  onReady: () => void;
}

export function RootNavigator({ onReady }: RootNavigatorProps): ReactNode {
  const { credentials } = useAuth();

  if (!credentials?.memberId) {
    return (
      <NavigationRoot onReady={onReady}>
        <AuthNavigator />
      </NavigationRoot>
    );
  }
  return (
    <StoreProvider
      key={credentials.token}
      memberId={credentials.memberId}
      token={credentials.token}
    >
      <NavigationRoot onReady={onReady}>
        <PanelNavigator />
      </NavigationRoot>
    </StoreProvider>
  );
}

/** Remounts with each sign-in, so no navigation state or fetched data passes to the next user. */
function NavigationRoot({ onReady, children }: PropsWithChildren<RootNavigatorProps>): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <QueryProvider>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <ErrorBoundary onError={onReady}>
        <NavigationContainer theme={THEMES[colorScheme]} onReady={onReady}>
          {children}
        </NavigationContainer>
      </ErrorBoundary>
    </QueryProvider>
  );
}
