import type { TextStyle, ViewStyle } from "react-native";

const lightColors = {
  background: "#F2F2F7",
  sheetBackground: "#F2F2F7",
  surface: "#FFFFFF",
  /** Round buttons and toasts. */
  raisedSurface: "#FFFFFF",
  fill: "#EDEDF2",
  /** The track of a segmented control or search field, and the selected segment on it. */
  track: "#E5E5EA",
  selectedSegment: "#FFFFFF",
  separator: "#D8D8DC",
  text: "#000000",
  secondaryText: "#66666B",
  accent: "#0062CC",
  accentFill: "#0062CC",
  accentTint: "#E5F1FF",
  onFill: "#FFFFFF",
  overdue: "#A84A00",
  trial: "#7A3EC8",
  success: "#1F7A36",
  destructive: "#D70015",
  destructiveFill: "#D70015",
  destructiveTint: "#FFE9EA",
  neutralFill: "#66666B",
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: "#000000",
  sheetBackground: "#101012",
  surface: "#1C1C1E",
  raisedSurface: "#2C2C2E",
  fill: "#2C2C2E",
  track: "#2C2C2E",
  selectedSegment: "#5A5A5F",
  separator: "#38383A",
  text: "#FFFFFF",
  secondaryText: "#AEAEB2",
  accent: "#409CFF",
  accentFill: "#0A63CE",
  accentTint: "#0B2A4A",
  onFill: "#FFFFFF",
  overdue: "#FF9F0A",
  trial: "#C79BFF",
  success: "#30D158",
  destructive: "#FF6961",
  destructiveFill: "#D70015",
  destructiveTint: "#3A1214",
  neutralFill: "#5A5A5F",
};

export const PALETTES = { light: lightColors, dark: darkColors };

export const SETTINGS_TILE_COLORS = {
  red: "#FF3B30",
  orange: "#F58A00",
  green: "#28A148",
  teal: "#0E95AB",
  blue: "#007AFF",
  indigo: "#5856D6",
  grey: "#8E8E93",
};

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TYPOGRAPHY = {
  figureLarge: { fontFamily: FONTS.bold, fontSize: 48, letterSpacing: -1.6 },
  title: { fontFamily: FONTS.bold, fontSize: 34, letterSpacing: -1.1 },
  titleLight: { fontFamily: FONTS.regular, fontSize: 34, letterSpacing: -1.1 },
  figure: { fontFamily: FONTS.bold, fontSize: 30, letterSpacing: -0.8 },
  figureSmall: { fontFamily: FONTS.bold, fontSize: 26, letterSpacing: -0.7 },
  heading: { fontFamily: FONTS.bold, fontSize: 21, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.bold, fontSize: 17, letterSpacing: -0.3 },
  button: { fontFamily: FONTS.semibold, fontSize: 17, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, letterSpacing: -0.2 },
  day: { fontFamily: FONTS.medium, fontSize: 17 },
  value: { fontFamily: FONTS.medium, fontSize: 15, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, letterSpacing: -0.1 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 13 },
  labelSmall: { fontFamily: FONTS.semibold, fontSize: 12, letterSpacing: -0.1 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.medium, fontSize: 11 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 28 };

export const SIZES = { touchTarget: 44, tile: 44, row: 68, formRow: 50, button: 52, fab: 56 };

export const CORNERS = {
  small: { borderRadius: 8, borderCurve: "continuous" },
  row: { borderRadius: 16, borderCurve: "continuous" },
  card: { borderRadius: 24, borderCurve: "continuous" },
  full: { borderRadius: 999 },
} satisfies Record<string, ViewStyle>;

export const SHADOWS = {
  raised: { boxShadow: "0 4px 14px rgba(0, 0, 0, 0.09)" },
  accent: { boxShadow: "0 8px 22px rgba(0, 98, 204, 0.28)" },
} satisfies Record<string, ViewStyle>;

export const ANIMATION_MILLISECONDS = 220;
