import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { SECOND_MS } from "@/constants/time";
import { getBusinessDate } from "@/lib/dates";

import { useRequiredContext } from "./useRequiredContext";

const TICK_INTERVAL_MS = 30 * SECOND_MS;

const NowContext = createContext<number | null>(null);
const TodayContext = createContext<string | null>(null);

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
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
