import { getCalendars } from "expo-localization";

import type { Clock } from "@/libs/services/clock";

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () =>
    getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
