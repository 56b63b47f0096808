import type { ReactElement } from "react";

import { useServices } from "@/hooks/use-services";

export default function TabsLayout(): ReactElement {
  const { TabNavigator } = useServices().controls;
  return <TabNavigator />;
}
