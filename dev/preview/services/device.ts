import appConfig from "@/app.json";
import type { Clock } from "@/libs/services/clock";
import type { CryptoService } from "@/libs/services/crypto";
import type { DeviceLocale, DeviceService } from "@/libs/services/device";

import { showSystemNotice } from "../controls/dialog-host";

/** Browsers do not report a region's currency. */
const CURRENCY_BY_REGION: Record<string, string | undefined> = {
  DE: "EUR",
  FR: "EUR",
  IE: "EUR",
  GB: "GBP",
  JP: "JPY",
};

function getLocale(): DeviceLocale {
  const { locale } = new Intl.NumberFormat().resolvedOptions();
  const [groupingSeparator = ",", decimalSeparator = "."] =
    (12_345.6).toLocaleString(locale).match(/\P{Nd}/gu) ?? [];
  const fullLocale = new Intl.Locale(locale).maximize();
  return {
    languageTag: locale,
    decimalSeparator,
    groupingSeparator,
    currencyCode: CURRENCY_BY_REGION[fullLocale.region ?? ""] ?? null,
    firstWeekday: (fullLocale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions().hour12,
  };
}

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const cryptoService: CryptoService = {
  createId: () => crypto.randomUUID(),
  computeSha256: async (text) => {
    const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join(
      "",
    );
  },
};

export const device: DeviceService = {
  appVersion: appConfig.expo.version,
  os: "Browser preview",
  getLocale,
  setAppearance: (appearance) => {
    document.documentElement.style.colorScheme = appearance === "system" ? "" : appearance;
  },
  playHaptic: () => {},
  copyText: (text) => navigator.clipboard.writeText(text),
  openSystemSettings: () =>
    showSystemNotice("System settings", "A phone opens its notification settings for Duedot here."),
};
