import { randomUUID } from "node:crypto";

import type { SignOutCause } from "@/lib/auth/authStore";
import { SyncEngine } from "@/lib/sync/SyncEngine";
import type { Change } from "@/lib/sync/changes";
import type { Unsubscribe } from "@/services/types";
import { FakeNetwork } from "@test/FakeNetwork";
import { FakeStorage } from "@test/FakeStorage";
import type { Login } from "@test/createDevServerClient";

/** A lost response belongs to a request that the server has committed. */
export type RequestOutcome = "delivered" | "lostRequest" | "lostResponse";

/** One app process's access to the device's storage. Once killed, the process writes nothing. */
class ProcessStorage extends FakeStorage {
  remainingWriteCount = Infinity;

  get isKilled() {
    return this.remainingWriteCount < 0;
  }

  override async setItem(key: string, value: string) {
    this.countWrite();
    await super.setItem(key, value);
  }

  override async removeItem(key: string) {
    this.countWrite();
    await super.removeItem(key);
  }

  private countWrite() {
    this.remainingWriteCount -= 1;
    if (this.isKilled) throw new Error("the process was killed");
  }
}

/**
 * A phone that runs the real `SyncEngine` against a real server, with injected faults. It has no
 * socket, so it pulls only when it saves, reconnects, restarts or is told to.
 */
export class TestDevice {
  readonly storedValues = new Map<string, string>();
  readonly network = new FakeNetwork();
  /** The body of each write that the server has executed, whether or not its response arrived. */
  readonly executedBodies: object[] = [];
  /** What happens to the next requests. Any further request is delivered. */
  requestOutcomes: RequestOutcome[] = [];
  signOutCause: SignOutCause | null = null;
  engine: SyncEngine;

  private storage = new ProcessStorage(this.storedValues);
  private stopSyncing?: Unsubscribe;

  constructor(
    private readonly baseUrl: string,
    public login: Login,
  ) {
    this.engine = this.createEngine();
  }

  get state() {
    return this.engine.localStore.state.getState();
  }

  get isKilled() {
    return this.storage.isKilled;
  }

  /** Kills the app if it is running, and starts it from what is stored. */
  async startApp(login = this.login) {
    await this.killApp();
    this.login = login;
    this.storage = new ProcessStorage(this.storedValues);
    this.engine = this.createEngine();
    await this.engine.localStore.loadState();
    this.stopSyncing = this.engine.startSyncing();
    await this.waitUntilIdle();
  }

  async killApp() {
    this.storage.remainingWriteCount = -1;
    this.stopSyncing?.();
    await this.waitUntilIdle();
  }

  /** Lets the app complete `writeCount` more storage writes, and kills it at the next one. */
  scheduleKill(writeCount: number) {
    this.storage.remainingWriteCount = writeCount;
  }

  async setOnline(isOnline: boolean) {
    this.network.setOnline(isOnline);
    await this.waitUntilIdle();
  }

  async saveChanges(...changes: Change[]) {
    await this.engine.enqueueChanges(changes);
    await this.waitUntilIdle();
  }

  requestSync() {
    return this.engine.syncLoop.requestSync();
  }

  async waitUntilIdle() {
    const { status } = this.engine.syncLoop;
    if (!status.getState().isSyncing) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = status.subscribe(({ isSyncing }) => {
        if (isSyncing) return;
        unsubscribe();
        // Lets a sign-out that the pass has started finish its storage writes.
        setImmediate(resolve);
      });
    });
  }

  private createEngine() {
    const { baseUrl, storage, network } = this;
    const server = {
      baseUrl,
      fetch: (request: Request, init: RequestInit) => this.sendRequest(storage, request, init),
      openSocket: () => ({ send: () => undefined, close: () => undefined }),
    };
    const device = { name: null, languageCode: null, generateId: randomUUID };
    return new SyncEngine({
      services: { server, storage, network, device },
      memberId: this.login.memberId,
      token: this.login.token,
      onSignOut: (cause) => (this.signOutCause = cause),
    });
  }

  private async sendRequest(storage: ProcessStorage, request: Request, init: RequestInit) {
    const outcome = storage.isKilled ? "lostRequest" : this.requestOutcomes.shift();
    if (outcome === "lostRequest") throw new TypeError("the request was lost");
    const body: object | null = request.body && (await request.clone().json());
    const response = await fetch(request, init);
    // The server answers 204 to a repeated request, which it does not execute.
    if (body && response.ok && response.status !== 204) this.executedBodies.push(body);
    if (outcome !== "lostResponse" && this.network.isOnline) return response;
    await response.arrayBuffer();
    throw new TypeError("the response was lost");
  }
}
