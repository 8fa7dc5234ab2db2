import { getRequestFailure } from "@/lib/api/errors";
import type { SyncEngine } from "@/lib/sync/SyncEngine";

/** Deletes the account and this device's copy of its data. A null `password` needs a recent code. */
export async function deleteAccount(
  syncEngine: SyncEngine,
  password: string | null,
): Promise<void> {
  const { apiClient, syncLoop } = syncEngine;
  // A pull's 401 could arrive before the response and count as a revocation, which keeps the queue.
  syncLoop.stop();
  try {
    await apiClient.DELETE("/me", { body: { password } });
  } catch (error) {
    // After a 401 the engine has signed out, and its loop must stay stopped.
    if (getRequestFailure(error).status !== 401) {
      syncLoop.start();
      void syncLoop.requestSync();
    }
    throw error;
  }
  await syncEngine.signOut("manual");
}
