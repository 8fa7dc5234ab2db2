import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from "react";
import { AppState } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import { SECOND_MS } from "@/constants/time";
import { getBusinessDate } from "@/lib/dates";

import { useRequiredContext } from "./useRequiredContext";

const TICK_INTERVAL_MS = 30 * SECOND_MS;

interface Clock {
  deviceTimeStore: StoreApi<number>;
  offsetMs: number;
}

const ClockContext = createContext<Clock | null>(null);

interface ClockProviderProps extends PropsWithChildren {
  /** Corrects a device clock that is wrong. */
  offsetMs?: number;
}

export function ClockProvider({ offsetMs = 0, children }: ClockProviderProps): ReactNode {
  const [deviceTimeStore] = useState(() => createStore(() => Date.now()));
  const clock = useMemo(() => ({ deviceTimeStore, offsetMs }), [deviceTimeStore, offsetMs]);

  useEffect(() => {
    const updateNow = (): void => deviceTimeStore.setState(Date.now());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [deviceTimeStore]);

  return <ClockContext value={clock}>{children}</ClockContext>;
}

/** Renders the component again only when a tick changes the result of `selector`. */
export function useClock<Value extends string | number | boolean>(
  selector: (now: number) => Value,
): Value {
  const { deviceTimeStore, offsetMs } = useRequiredContext(ClockContext, "ClockProvider");
  return useStore(deviceTimeStore, (deviceTime) => selector(deviceTime + offsetMs));
}

/** Returns the current time in epoch milliseconds, updated twice a minute. */
export function useNow(): number {
  return useClock((now) => now);
}

/** Returns today's date in Istanbul. */
export function useToday(): string {
  return useClock(getBusinessDate);
}
