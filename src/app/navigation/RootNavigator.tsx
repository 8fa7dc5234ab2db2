import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useContext } from "react";

import { AuthNavigator } from "@/app/auth/AuthNavigator";
import { QueryProvider } from "@/contexts/QueryProvider";
import { StoreProvider } from "@/contexts/StoreProvider";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { useAuth } from "@/contexts/auth";
import { ColorSchemeContext } from "@/contexts/theme";

import { PanelNavigator } from "./PanelNavigator";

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
  const isDark = useContext(ColorSchemeContext) === "dark";
  return (
    <QueryProvider>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ErrorBoundary onError={onReady}>
        <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme} onReady={onReady}>
          {children}
        </NavigationContainer>
      </ErrorBoundary>
    </QueryProvider>
  );
}
