import { type ApiClient, createApiClient } from "@/lib/api/apiClient";
import type { SignOutCause } from "@/lib/auth/authStore";
import type { Services, Unsubscribe } from "@/services/types";

import { LocalStore } from "./LocalStore";
import { SyncLoop } from "./SyncLoop";
import type { Change } from "./changes";
import {
  correctChange,
  createPendingChange,
  discardChange,
  type Queue,
  retryChange,
} from "./queue";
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

  constructor(private readonly options: SyncEngineOptions) {
    this.apiClient = this.createApiClient();
    this.localStore = new LocalStore(options.services.storage, options.memberId);
    this.syncLoop = new SyncLoop(this.localStore, this.apiClient);
  }

  /** Creates a client with its own `timeoutMs`, for uploads and other long requests. */
  createApiClient(timeoutMs?: number): ApiClient {
    const { services, token } = this.options;
    const onUnauthenticated = (): void => void this.signOut("revoked");
    return createApiClient(services.server, { token, timeoutMs, onUnauthenticated });
  }

  /** Syncs whenever the device is online. The local store must be loaded. */
  startSyncing(): Unsubscribe {
    const { services, token } = this.options;
    const requestSync = (): void => void this.syncLoop.requestSync();
    let closeSocket: Unsubscribe | null = null;

    this.syncLoop.start();
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
      this.syncLoop.setOnline(isOnline);
      // A socket does not survive a change of network, and may not report that it has closed.
      closeSocket?.();
      closeSocket = isOnline ? subscribeToRevisions(services.server, token, requestSync) : null;
    });
    return () => {
      unsubscribeFromNetwork();
      closeSocket?.();
      this.syncLoop.stop();
    };
  }

  /** Stores `changes` in one write, or rejects and stores none. */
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
    this.syncLoop.stop();
    // Storage that cannot be erased must not keep the user signed in.
    await Promise.allSettled([
      this.localStore.closeAndErase({ shouldKeepQueue: cause === "revoked" }),
    ]);
    this.options.onSignOut(cause);
  }

  private createPendingChanges(changes: readonly Change[]): Queue {
    const { generateId } = this.options.services.device;
    return changes.map((change) => createPendingChange(change, generateId(), Date.now()));
  }

  private async updateQueue(transition: (queue: Queue) => Queue): Promise<void> {
    await this.localStore.updateQueue(transition);
    void this.syncLoop.requestSync();
  }
}
