import { type ReactNode, useEffect, useState } from "react";

import { usePanelNavigation } from "@/app/navigation/routes";
import { SECOND_MS } from "@/constants/time";
import type { SyncCondition } from "@/lib/sync/summary";

import { useSyncSummary } from "../useSyncSummary";

import { SummaryBanner } from "./SummaryBanner";

/** Longer than a normal save, and than the first retry of a request that failed. */
const SHOW_DELAY_MS = 2 * SECOND_MS;

export function SyncBanner(): ReactNode {
  const navigation = usePanelNavigation();
  const summary = useSyncSummary();
  const isVisible = useIsVisible(summary.condition);
  if (!isVisible) return null;
  return <SummaryBanner summary={summary} onPress={() => navigation.navigate("PendingChanges")} />;
}

/** Delays the conditions that usually end at once, unless the banner is already showing another. */
function useIsVisible(condition: SyncCondition): boolean {
  const [isShown, setIsShown] = useState(condition === "unreachable");
  const isDelayed = condition === "sending" || condition === "unreachable";
  const isVisible = isDelayed ? isShown : condition !== "synced";
  if (isVisible !== isShown) setIsShown(isVisible);

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => setIsShown(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return isVisible;
}
