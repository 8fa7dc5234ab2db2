import { type ApiClient, createApiClient } from "@/lib/api/apiClient";
import type { SignOutCause } from "@/lib/auth/authStore";
import type { Services, Unsubscribe } from "@/services/types";

import { LocalStore } from "./LocalStore";
import { SyncLoop } from "./SyncLoop";
import { type Change, isEmptyUpdate } from "./changes";
import { correctChange } from "./corrections";
import { createPendingChange, discardChange, type Queue, retryChange } from "./queue";
import { checkQueueGrowth } from "./queueStorage";
import { subscribeToRevisions } from "./revisionSocket";

interface SyncEngineOptions {
  services: Pick<Services, "server" | "storage" | "network" | "device">;
  memberId: string;
  token: string;
  /** Called once, after the member's stored data has been erased. */
  onSignOut: (cause: SignOutCause) => void;
}

/** One signed-in member's data on this device, and its connection to the server. */
export class SyncEngine {
  readonly apiClient: ApiClient;
  readonly localStore: LocalStore;
  readonly syncLoop: SyncLoop;

  private isSignedOut = false;
  private isStopped = false;
  private closeSocket: Unsubscribe | null = null;

  constructor(private readonly options: SyncEngineOptions) {
    this.apiClient = this.createApiClient();
    this.localStore = new LocalStore(options.services.storage, options.memberId);
    this.syncLoop = new SyncLoop(this.localStore, this.apiClient);
  }

  /** Creates a client with its own `timeoutMs`, for uploads and other long requests. */
  createApiClient(timeoutMs?: number): ApiClient {
    const { services, token } = this.options;
    const onUnauthenticated = (): void => {
      // A late 401 for a replaced token must not sign out the auth session that replaced it.
      if (!this.isStopped) void this.signOut("revoked");
    };
    return createApiClient(services.server, { token, timeoutMs, onUnauthenticated });
  }

  /** Syncs whenever the device is online. The local store must be loaded. */
  startSyncing(): Unsubscribe {
    this.isStopped = false;
    this.syncLoop.start();
    const unsubscribeFromNetwork = this.options.services.network.subscribe((isOnline) => {
      if (this.isSignedOut) return;
      this.syncLoop.setOnline(isOnline);
      this.replaceSocket({ shouldOpen: isOnline });
    });
    return () => {
      unsubscribeFromNetwork();
      this.stopSyncing();
    };
  }

  /** Syncs and replaces the socket, after the app has been in the background. */
  resumeSyncing(): Promise<void> {
    this.replaceSocket({ shouldOpen: this.closeSocket !== null });
    return this.syncLoop.requestSync();
  }

  /** Stores `changes` in one write, or rejects and stores none. Empty updates are left out. */
  enqueueChanges(changes: readonly Change[]): Promise<void> {
    return this.updateQueue((queue) => [...queue, ...this.createPendingChanges(changes)]);
  }

  correctChange(changeId: string, corrections: readonly Change[]): Promise<void> {
    return this.updateQueue((queue) =>
      correctChange(queue, changeId, this.createPendingChanges(corrections)),
    );
  }

  retryChange(changeId: string): Promise<void> {
    return this.updateQueue((queue) => retryChange(queue, changeId));
  }

  discardChange(changeId: string): Promise<void> {
    return this.updateQueue((queue) => discardChange(queue, changeId));
  }

  /** After a revocation the queue stays, so that the same member can send it after signing in. */
  async signOut(cause: SignOutCause): Promise<void> {
    if (this.isSignedOut) return;
    this.isSignedOut = true;
    this.stopSyncing();
    // Storage that cannot be erased must not keep the user signed in.
    await Promise.allSettled([
      this.localStore.closeAndErase({ shouldKeepQueue: cause === "revoked" }),
    ]);
    this.options.onSignOut(cause);
  }

  private stopSyncing(): void {
    this.isStopped = true;
    this.syncLoop.stop();
    this.replaceSocket({ shouldOpen: false });
  }

  /** A socket survives neither a suspension nor a change of network, and may not report its end. */
  private replaceSocket({ shouldOpen }: { shouldOpen: boolean }): void {
    const { services, token } = this.options;
    const requestSync = (): void => void this.syncLoop.requestSync();
    this.closeSocket?.();
    this.closeSocket = shouldOpen
      ? subscribeToRevisions(services.server, token, requestSync)
      : null;
  }

  private createPendingChanges(changes: readonly Change[]): Queue {
    const { generateId } = this.options.services.device;
    const now = Date.now() + this.syncLoop.status.getState().clockOffsetMs;
    return changes
      .filter((change) => !isEmptyUpdate(change))
      .map((change) => createPendingChange(change, generateId(), now));
  }

  private async updateQueue(transition: (queue: Queue) => Queue): Promise<void> {
    await this.localStore.updateQueue((previousQueue) => {
      const queue = transition(previousQueue);
      checkQueueGrowth(previousQueue, queue);
      return queue;
    });
    void this.syncLoop.requestSync();
  }
}
