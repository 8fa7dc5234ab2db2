import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { type Colors, colorsByScheme, type ColorScheme } from "@/constants/theme";

/** Provide a fixed scheme to keep a subtree light or dark, such as the card of the sign-in screen. */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
  return colorsByScheme[useContext(ColorSchemeContext)];
}

/** Creates one StyleSheet per colour scheme, and a hook that returns the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
