import { SyncEngine } from "@/lib/sync/SyncEngine";
import { createFakeServices, type FakeServiceOptions } from "@test/createFakeServices";
import { MEMBER_ID, NOW } from "@test/records";
import { type StoredMember, storeSignedInMember } from "@test/storeSignedInMember";

export const EMPTY_SYNC_PAGE = { cursor: "next", hasMore: false, isReset: false, changes: {} };

/** Starts a synced member's engine over fake services and fake timers, and runs its first pass. */
export async function startEngineWithFakes(options: StoredMember & FakeServiceOptions = {}) {
  jest.useFakeTimers({ now: NOW });
  const responses = { "GET /sync": EMPTY_SYNC_PAGE, ...options.responses };
  const services = createFakeServices({ ...options, responses });
  await storeSignedInMember(services, options);
  const onSignOut = jest.fn();
  const engine = new SyncEngine({ services, memberId: MEMBER_ID, token: "token", onSignOut });
  await engine.localStore.loadState();
  const stopSyncing = engine.startSyncing();
  await jest.advanceTimersByTimeAsync(0);

  /** Comes online and holds the first request. The returned function answers it. */
  async function startHeldRequest() {
    let resolveRequest: (response: Response) => void;
    const heldResponse = new Promise<Response>((resolve) => (resolveRequest = resolve));
    jest.spyOn(services.server, "fetch").mockReturnValueOnce(heldResponse);
    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    return async (response: Response) => {
      resolveRequest(response);
      await jest.advanceTimersByTimeAsync(0);
    };
  }

  return {
    services,
    engine,
    onSignOut,
    stopSyncing,
    startHeldRequest,
    getQueue: () => engine.localStore.state.getState().queue,
    listRequestedRoutes: () => services.server.requests.map((request) => request.route),
  };
}
