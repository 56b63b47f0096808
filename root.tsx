import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { AppProviders } from "@/components/shell/app-providers";
import type { Services } from "@/hooks/use-services";

const routeContext = require.context("./app");

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
