import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/empty-state";
import { useDatabaseStartup } from "@/hooks/use-database-startup";
import { DatabaseContext } from "@/hooks/use-services";

const BUNDLED_FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen until the fonts and the database are ready, or explains why they are not. */
export function StartupGate({ children }: PropsWithChildren): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(BUNDLED_FONTS);
  const { state, openDatabase } = useDatabaseStartup();
  const isSettled = (areFontsLoaded || fontError !== null) && state.status !== "opening";

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (state.status === "ready") {
    return <DatabaseContext value={state.database}>{children}</DatabaseContext>;
  }
  return (
    <SafeAreaProvider>
      {state.status === "newer-version" ? (
        <EmptyScreen
          icon="update"
          title="Update Duedot to continue"
          message="Your ledger was saved by a newer version of the app. It is safe, and nothing has been changed."
        />
      ) : (
        <EmptyScreen
          icon="database-alert"
          iconColor="overdue"
          title="Your ledger couldn’t be opened"
          message="Nothing has been erased. Check that your phone has free storage, then try again."
        >
          <Button label="Try again" onPress={openDatabase} />
        </EmptyScreen>
      )}
    </SafeAreaProvider>
  );
}
