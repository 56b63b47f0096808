import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { useColors, useThemeName } from "@/components/ui/theme";
import { useReminderLifecycle } from "@/hooks/use-reminder-lifecycle";
import { useServices } from "@/hooks/use-services";
import { useTemporaryFileCleanup } from "@/hooks/use-temporary-file-cleanup";

import { ToastHost } from "./toast-host";

function isSheetRoute(route: { name: string }): boolean {
  return route.name.startsWith("(sheets)/");
}

export function RootNavigator(): ReactElement {
  const { SheetFrame, sheetPresentation } = useServices().controls;
  const colors = useColors();
  const isDark = useThemeName() === "dark";
  useReminderLifecycle();
  useTemporaryFileCleanup();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.accent, background: colors.background },
  };

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: isSheetRoute(route) ? sheetPresentation : "card",
          sheetGrabberVisible: true,
        })}
        screenLayout={({ route, children }) =>
          isSheetRoute(route) ? <SheetFrame>{children}</SheetFrame> : children
        }
      />
      <ToastHost />
    </ThemeProvider>
  );
}
