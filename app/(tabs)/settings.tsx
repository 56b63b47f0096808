import type { ReactElement } from "react";

import { SettingsScreen } from "@/components/settings/settings-screen";
import { LazyTab } from "@/components/shell/lazy-tab";

export default function SettingsRoute(): ReactElement {
  return (
    <LazyTab>
      <SettingsScreen />
    </LazyTab>
  );
}
