import { type ReactNode, useEffect } from "react";

import { LoadingState } from "@/components/states";
import { useSyncEngine } from "@/contexts/store";

export function FirstSyncScreen(): ReactNode {
  const { localStore } = useSyncEngine();
  useEffect(() => void localStore.loadState(), [localStore]);
  return <LoadingState />;
}
