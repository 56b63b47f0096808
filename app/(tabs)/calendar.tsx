import type { ReactElement } from "react";

import { CalendarScreen } from "@/components/calendar/calendar-screen";
import { LazyTab } from "@/components/shell/lazy-tab";

export default function CalendarRoute(): ReactElement {
  return (
    <LazyTab>
      <CalendarScreen />
    </LazyTab>
  );
}
