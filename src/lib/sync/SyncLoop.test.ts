import { HOUR_MS, SECOND_MS } from "@/constants/time";
import { buildErrorResponse } from "@test/FakeServer";
import { BOOKING_ID, buildPendingChange } from "@test/records";
import { buildBookingCreate, buildClientCreate } from "@test/sync/changes";
import { EMPTY_SYNC_PAGE, startEngineWithFakes } from "@test/sync/startEngineWithFakes";

const UNAVAILABLE = buildErrorResponse(503, "service_unavailable");
const queue = [buildBookingCreate(), buildClientCreate("ab01")].map((change) =>
  buildPendingChange(change),
);

function startWithResponses(responses: Record<string, object> = {}) {
  const accepted = { "POST /bookings": {}, "POST /clients": {} };
  return startEngineWithFakes({ queue, responses: { ...accepted, ...responses } });
}

it("sends the queue in order and then pulls", async () => {
  const { listRequestedRoutes, getQueue } = await startWithResponses();

  expect(listRequestedRoutes()).toEqual(["POST /bookings", "POST /clients", "GET /sync"]);
  expect(getQueue()).toEqual([]);
});

it("pulls even when sending has failed", async () => {
  const { listRequestedRoutes } = await startWithResponses({ "POST /bookings": UNAVAILABLE });

  expect(listRequestedRoutes()).toEqual(["POST /bookings", "GET /sync"]);
});

it("shows an acknowledged change until a pull succeeds", async () => {
  const { engine } = await startWithResponses({ "GET /sync": UNAVAILABLE });

  expect(engine.localStore.state.getState().tables.bookings.has(BOOKING_ID)).toBe(true);
});

it("makes no attempt while offline", async () => {
  const { getQueue } = await startEngineWithFakes({ queue, isOnline: false });

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getQueue()).toEqual(queue);
});

it("does not count a request that fails as the device goes offline", async () => {
  const { services, startHeldRequest, getQueue } = await startEngineWithFakes({
    queue,
    isOnline: false,
  });
  const answerRequest = await startHeldRequest();

  services.network.setOnline(false);
  await answerRequest(UNAVAILABLE.clone());

  expect(getQueue()).toEqual(queue);
});

it("pauses the whole queue after the trial without counting an attempt", async () => {
  const { getQueue } = await startWithResponses({
    "POST /bookings": buildErrorResponse(403, "trial_expired"),
  });

  expect(getQueue()).toEqual(queue);
});

it("sends an unrelated change once a failing one has had five attempts", async () => {
  const { getQueue } = await startWithResponses({ "POST /bookings": UNAVAILABLE });

  await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8) * SECOND_MS);

  expect(getQueue()).toMatchObject([{ entity: "bookings", status: "pending", attempts: 5 }]);
});

it("sends a change within 30 seconds of the end of a long outage", async () => {
  const { services, getQueue } = await startWithResponses({ "POST /bookings": UNAVAILABLE });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  services.server.responses["POST /bookings"] = {};
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getQueue()).toEqual([]);
});

it("runs one more pass for all the triggers that arrive during a pass", async () => {
  const { engine, startHeldRequest, listRequestedRoutes } = await startEngineWithFakes({
    isOnline: false,
  });
  const answerRequest = await startHeldRequest();

  void engine.syncLoop.requestSync();
  void engine.syncLoop.requestSync();
  await answerRequest(Response.json(EMPTY_SYNC_PAGE));

  expect(listRequestedRoutes()).toEqual(["GET /sync"]);
});

it("reports a storage failure until a retry succeeds", async () => {
  const { services, engine } = await startEngineWithFakes();
  services.server.responses["GET /sync"] = { ...EMPTY_SYNC_PAGE, cursor: "later" };
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("disk full"));

  await engine.syncLoop.requestSync();
  expect(engine.syncLoop.status.getState().hasStorageFailed).toBe(true);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(engine.syncLoop.status.getState().hasStorageFailed).toBe(false);
});

it("starts the progress of a later sync at 0", async () => {
  const { engine, startHeldRequest } = await startEngineWithFakes();

  await startHeldRequest();

  expect(engine.syncLoop.status.getState()).toMatchObject({ isSyncing: true, pullProgress: 0 });
});
