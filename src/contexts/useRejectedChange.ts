import { useState } from "react";

import type { PendingChange } from "@/lib/sync/changes";
import { findChangeToCorrect } from "@/lib/sync/corrections";

import { useSyncEngine } from "./store";

/** Returns the change that a form was opened to correct, as it was when the form opened. */
export function useRejectedChange(changeId: string | undefined): PendingChange | undefined {
  const { localStore } = useSyncEngine();
  const [change] = useState(() => findChangeToCorrect(localStore.state.getState().queue, changeId));
  return change;
}
