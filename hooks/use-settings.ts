import { useQuery } from "@tanstack/react-query";

import { loadSettings, updateSettings, type Settings } from "@/db/settings";
import { isCurrencyCode, type CurrencyCode } from "@/libs/ledger/currencies";

import { useCommand, type CommandRunner } from "./use-command";
import { useEnvironment } from "./use-environment";
import { useDatabase } from "./use-services";

const FALLBACK_CURRENCY = "USD";

export function useSettings(): Settings {
  const database = useDatabase();
  const queryFn = (): Settings => loadSettings(database);
  return useQuery({ queryKey: ["settings"], queryFn, initialData: queryFn }).data;
}

export function useUpdateSettings(): CommandRunner<Partial<Settings>, void> {
  return useCommand("update-settings", updateSettings, { successHaptic: "selection" });
}

export function useDeviceCurrency(): CurrencyCode {
  const { currencyCode } = useEnvironment().locale;
  return currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : FALLBACK_CURRENCY;
}

export function useDefaultCurrency(): CurrencyCode {
  const deviceCurrency = useDeviceCurrency();
  return useSettings().defaultCurrency ?? deviceCurrency;
}

export function useFirstWeekday(): number {
  const { locale } = useEnvironment();
  return useSettings().firstWeekday ?? locale.firstWeekday;
}
