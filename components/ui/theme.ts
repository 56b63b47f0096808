import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import type { Appearance } from "@/libs/settings";

import { PALETTES, type Colors } from "./tokens";

export const AppearanceContext = createContext<Appearance>("system");

export function useThemeName(): "light" | "dark" {
  const appearance = useContext(AppearanceContext);
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  return appearance === "system" ? systemThemeName : appearance;
}

export function useColors(): Colors {
  return PALETTES[useThemeName()];
}

/** Builds a style sheet once per palette, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useThemeName()];
  };
}
