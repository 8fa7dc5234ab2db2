import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { SECOND_MS } from "@/constants/time";
import { getBusinessDate } from "@/lib/dates";

import { useRequiredContext } from "./useRequiredContext";

const TICK_INTERVAL_MS = 30 * SECOND_MS;

const NowContext = createContext<number | null>(null);
const TodayContext = createContext<string | null>(null);

interface ClockProviderProps extends PropsWithChildren {
  /** Corrects a device clock that is wrong. */
  offsetMs?: number;
}

export function ClockProvider({ offsetMs = 0, children }: ClockProviderProps): ReactNode {
  const [deviceTime, setDeviceTime] = useState(Date.now);
  const now = deviceTime + offsetMs;

  useEffect(() => {
    const updateNow = (): void => setDeviceTime(Date.now());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return (
    <NowContext value={now}>
      <TodayContext value={getBusinessDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** Returns the current time in epoch milliseconds, updated twice a minute. */
export function useNow(): number {
  return useRequiredContext(NowContext, "ClockProvider");
}

/** Returns today's date in Istanbul. */
export function useToday(): string {
  return useRequiredContext(TodayContext, "ClockProvider");
}
