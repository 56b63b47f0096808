import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { Appearance, Linking, Platform } from "react-native";

import type { DeviceLocale, DeviceService, HapticFeedback } from "@/libs/services/device";

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  selection: Haptics.selectionAsync,
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

const REGION_SUFFIX = /-([A-Z]{2}|\d{3}|u)(-.*)?$/;

function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    // On iOS, `languageTag` can name another region than the one that decides number formats.
    languageTag: [locale.languageTag.replace(REGION_SUFFIX, ""), locale.regionCode]
      .filter(Boolean)
      .join("-"),
    decimalSeparator: locale.decimalSeparator ?? ".",
    groupingSeparator: locale.digitGroupingSeparator ?? ",",
    currencyCode: locale.currencyCode,
    // expo-localization counts Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

export const device: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? "unknown",
  os:
    Platform.OS === "android" ? `Android ${Platform.constants.Release}` : `iOS ${Platform.Version}`,
  getLocale,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
  playHaptic: (feedback) => void HAPTICS[feedback](),
  copyText: async (text) => void (await setStringAsync(text)),
  openSystemSettings: () => Linking.openSettings(),
};
