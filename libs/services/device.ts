import type { Appearance } from "../settings";

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  currencyCode: string | null;
  /** From 0 (Sunday) to 6 (Saturday). */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export type HapticFeedback = "selection" | "success" | "error";

export interface DeviceService {
  appVersion: string;
  /** The operating system's name and version, such as `iOS 26.1`. */
  os: string;
  getLocale: () => DeviceLocale;
  /** Applies `appearance` to native controls such as the keyboard, alerts and pickers. */
  setAppearance: (appearance: Appearance) => void;
  playHaptic: (feedback: HapticFeedback) => void;
  copyText: (text: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
