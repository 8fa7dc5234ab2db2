import { useState } from "react";

import type { PendingChange } from "@/lib/sync/changes";

import { useSyncEngine } from "./store";

/** Returns the change that a form was opened to correct, as it was when the form opened. */
export function useRejectedChange(changeId: string | undefined): PendingChange | undefined {
  const { localStore } = useSyncEngine();
  const [change] = useState(() =>
    localStore.state.getState().queue.find(({ id }) => id === changeId),
  );
  return change;
}
