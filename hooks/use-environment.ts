import { replaceEqualDeep } from "@tanstack/react-query";
import { createContext, useCallback, useEffect, useMemo, useState } from "react";

import { createFormatter, type Formatter } from "@/libs/display/formatter";
import { addDays, type LocalDate } from "@/libs/ledger/local-date";
import { toInstant } from "@/libs/ledger/time-zone";
import { getLocalNow } from "@/libs/services/clock";
import type { DeviceLocale } from "@/libs/services/device";

import { useForegroundListener } from "./use-foreground-listener";
import { useRequiredContext } from "./use-required-context";
import { useServices, type Services } from "./use-services";

/** The longest wait between checks, so that a change of clock or zone is also noticed. */
const MAX_CHECK_INTERVAL_MILLISECONDS = 60_000;

interface DeviceState {
  today: LocalDate;
  timeZone: string;
  locale: DeviceLocale;
}

interface Environment extends DeviceState {
  formatter: Formatter;
}

export const EnvironmentContext = createContext<Environment | null>(null);

function readDeviceState({ clock, device }: Services): DeviceState {
  return {
    today: getLocalNow(clock).date,
    timeZone: clock.getTimeZone(),
    locale: device.getLocale(),
  };
}

function getMillisecondsUntilMidnight({ clock }: Services): number {
  const midnight = toInstant(
    { date: addDays(getLocalNow(clock).date, 1), time: "00:00" },
    clock.getTimeZone(),
  );
  return midnight.getTime() - clock.getNow().getTime();
}

/** Returns the value of `EnvironmentContext`, refreshed at midnight and on return to the foreground. */
export function useLiveEnvironment(): Environment {
  const services = useServices();
  const [state, setState] = useState(() => readDeviceState(services));
  const refreshState = useCallback(() => {
    const nextState = readDeviceState(services);
    setState((previousState) => replaceEqualDeep(previousState, nextState));
  }, [services]);

  useForegroundListener(refreshState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleCheck = (): void => {
      const delay = Math.min(
        getMillisecondsUntilMidnight(services),
        MAX_CHECK_INTERVAL_MILLISECONDS,
      );
      timer = setTimeout(() => {
        refreshState();
        scheduleCheck();
      }, delay);
    };
    scheduleCheck();
    return () => clearTimeout(timer);
  }, [services, refreshState]);

  return useMemo(() => ({ ...state, formatter: createFormatter(state) }), [state]);
}

export function useEnvironment(): Environment {
  return useRequiredContext(EnvironmentContext);
}
