import { createStore } from "zustand/vanilla";

import type { ApiClient } from "@/lib/api/apiClient";
import { getRequestFailure, type RequestFailure } from "@/lib/api/errors";

import type { LocalStore } from "./LocalStore";
import { calculateRetryDelayMs } from "./backoff";
import { type Pull, pullChanges } from "./pullChanges";
import { acknowledgeChange, isTransientFailure, recordFailure, selectNextChange } from "./queue";
import { sendChange } from "./sendChange";

export interface SyncStatus {
  /** Whether the device has a network connection. The server may still be unreachable. */
  isOnline: boolean;
  isSyncing: boolean;
  /** From 0 to 1 during a pull of several pages. */
  pullProgress: number;
  pullFailure: RequestFailure | null;
  hasStorageFailed: boolean;
  /** What to add to the device's clock to get the server's, as of the last pull. */
  clockOffsetMs: number;
}

/** The one loop that sends the queue in order and then pulls. Every trigger only wakes it. */
export class SyncLoop {
  readonly status = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    pullProgress: 0,
    pullFailure: null,
    hasStorageFailed: false,
    clockOffsetMs: 0,
  }));

  private currentRun: Promise<void> | null = null;
  private isPassRequested = false;
  private isStarted = false;
  private failedPassCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly localStore: LocalStore,
    private readonly apiClient: ApiClient,
  ) {}

  start(): void {
    this.isStarted = true;
  }

  /** Responses that arrive afterwards are ignored: another engine may own the storage by then. */
  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  setOnline(isOnline: boolean): void {
    this.status.setState({ isOnline });
    void this.requestSync();
  }

  /** Resolves when a pass that began after this call has ended. It never rejects. */
  requestSync(): Promise<void> {
    if (!this.canSync()) return Promise.resolve();
    this.isPassRequested = true;
    this.currentRun ??= this.runRequestedPasses();
    return this.currentRun;
  }

  private canSync(): boolean {
    return this.isStarted && this.status.getState().isOnline;
  }

  private async runRequestedPasses(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.status.setState({ isSyncing: true, pullProgress: 0 });
    while (this.isPassRequested && this.canSync()) {
      this.isPassRequested = false;
      const isSuccessful = await this.runPass();
      this.failedPassCount = isSuccessful ? 0 : this.failedPassCount + 1;
    }
    this.currentRun = null;
    this.status.setState({ isSyncing: false });
    if (this.failedPassCount > 0 && this.canSync()) {
      const retryDelayMs = calculateRetryDelayMs(this.failedPassCount);
      this.retryTimer = setTimeout(() => void this.requestSync(), retryDelayMs);
    }
  }

  /** Returns false if the pass needs a retry. */
  private async runPass(): Promise<boolean> {
    try {
      const isQueueSent = await this.sendQueue();
      const pull = await this.fetchPull();
      if (pull === null || !this.isStarted) return false;
      await this.localStore.storePull(pull);
      this.status.setState({ hasStorageFailed: false });
      return isQueueSent;
    } catch {
      // Both steps handle their own request failures, so only a storage write can throw.
      this.status.setState({ hasStorageFailed: true });
      return false;
    }
  }

  /** Returns false if a change failed for a transient reason. */
  private async sendQueue(): Promise<boolean> {
    const failedIds = new Set<string>();
    while (this.canSync()) {
      const change = selectNextChange(this.localStore.state.getState().queue, failedIds);
      if (change === null) break;
      const failure = await sendChange(this.apiClient, change).then(() => null, getRequestFailure);
      if (!this.isStarted) break;
      if (failure === null) {
        await this.localStore.updateQueue((queue) => acknowledgeChange(queue, change.id));
        continue;
      }
      // None of these counts as an attempt: the queue waits for a connection, sign-in or activation.
      if (!this.canSync() || failure.status === 401 || failure.code === "trial_expired") break;
      if (isTransientFailure(failure)) failedIds.add(change.id);
      await this.localStore.updateQueue((queue) => recordFailure(queue, change, failure));
    }
    return failedIds.size === 0;
  }

  private async fetchPull(): Promise<Pull | null> {
    if (!this.canSync()) return null;
    const { cursor } = this.localStore.state.getState();
    try {
      const pull = await pullChanges(this.apiClient, cursor, (pullProgress) =>
        this.status.setState({ pullFailure: null, pullProgress }),
      );
      const { clockOffsetMs } = pull;
      this.status.setState({ pullFailure: null, pullProgress: 1, clockOffsetMs });
      return pull;
    } catch (error) {
      this.status.setState({ pullFailure: getRequestFailure(error), pullProgress: 0 });
      return null;
    }
  }
}
