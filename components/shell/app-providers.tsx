import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as AtomProvider } from "jotai";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AppearanceContext } from "@/components/ui/theme";
import { createQueryClient } from "@/hooks/query-client";
import { EnvironmentContext, useLiveEnvironment } from "@/hooks/use-environment";
import { ServicesContext, useServices, type Services } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";

import { StartupGate } from "./startup-gate";

function PreferenceProviders({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const { appearance } = useSettings();
  const environment = useLiveEnvironment();
  useEffect(() => device.setAppearance(appearance), [device, appearance]);
  return (
    <EnvironmentContext value={environment}>
      <AppearanceContext value={appearance}>{children}</AppearanceContext>
    </EnvironmentContext>
  );
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <StartupGate>
          <QueryClientProvider client={queryClient}>
            <AtomProvider>
              <KeyboardProvider>
                <PreferenceProviders>{children}</PreferenceProviders>
              </KeyboardProvider>
            </AtomProvider>
          </QueryClientProvider>
        </StartupGate>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
