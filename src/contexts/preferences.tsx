import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { colorsByScheme } from "@/constants/theme";
import { i18n } from "@/i18n";
import { createPreferencesStore, type PreferencesState } from "@/lib/preferences";

import { useServices } from "./services";
import { ColorSchemeContext } from "./theme";
import { useRequiredContext } from "./useRequiredContext";

const PreferencesContext = createContext<StoreApi<PreferencesState> | null>(null);

/** Loads the preferences and provides the language and colour scheme that follow from them. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, device, appearance } = useServices();
  const [store] = useState(() => createPreferencesStore(storage));
  const { isLoaded, theme } = useStore(store);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemScheme : theme;

  useEffect(() => {
    const deviceLanguage = device.languageCode === "tr" ? "tr" : "en";
    void store.getState().loadPreferences();
    return store.subscribe(({ language }) => void i18n.changeLanguage(language ?? deviceLanguage));
  }, [store, device]);

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  useEffect(() => {
    appearance.setWindowColor(colorsByScheme[colorScheme].backgroundBottom);
  }, [appearance, colorScheme]);

  if (!isLoaded) return null;
  return (
    <PreferencesContext value={store}>
      <I18nextProvider i18n={i18n}>
        <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
      </I18nextProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesState {
  return useStore(useRequiredContext(PreferencesContext, "PreferencesProvider"));
}
