import { buildErrorResponse } from "@test/FakeServer";
import { buildPendingChange, MEMBER_ID } from "@test/records";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildMoneyUpdate,
  buildRejectedChange,
} from "@test/sync/changes";
import { EMPTY_SYNC_PAGE, startEngineWithFakes } from "@test/sync/startEngineWithFakes";

const queue = [buildPendingChange(buildBookingCreate())];
const OVERSIZED_EDITS = Array.from({ length: 250 }, () =>
  buildBookingUpdate({ notes: "ğ".repeat(4_000) }),
);
const startOffline = () => startEngineWithFakes({ queue, isOnline: false });
const buildUnauthenticatedResponse = () => buildErrorResponse(401, "unauthenticated");

describe("enqueueChanges", () => {
  it("stores several changes in one write", async () => {
    const { engine, services, getQueue } = await startEngineWithFakes({ isOnline: false });
    const setItem = jest.spyOn(services.storage, "setItem");

    await engine.enqueueChanges([buildBookingCreate(), buildMoneyUpdate()]);

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(getQueue()).toHaveLength(2);
  });

  it.each([{}, { notes: undefined }])("leaves out the empty update %o", async (payload) => {
    const { engine, getQueue } = await startOffline();

    await engine.enqueueChanges([buildBookingUpdate(payload)]);

    expect(getQueue()).toEqual(queue);
  });

  it("refuses changes that would make the queue too large for Android to read", async () => {
    const { engine, getQueue } = await startOffline();

    await expect(engine.enqueueChanges(OVERSIZED_EDITS)).rejects.toThrow("byteCount");
    expect(getQueue()).toEqual(queue);
  });

  it("dates a change by the server's clock when the device's is wrong", async () => {
    const headers = { Date: "Mon, 05 Jul 2027 10:00:00 GMT" };
    const responses = { "GET /sync": Response.json(EMPTY_SYNC_PAGE, { headers }) };
    const { engine, getQueue } = await startEngineWithFakes({ responses });

    await engine.enqueueChanges([buildBookingCreate()]);

    expect(getQueue()).toMatchObject([{ createdAt: "2027-07-05T10:00:00.000Z" }]);
  });
});

it("refuses a correction that would make the queue too large", async () => {
  const rejectedChange = buildRejectedChange(buildBookingCreate());
  const { engine } = await startEngineWithFakes({ queue: [rejectedChange] });

  await expect(engine.correctChange(rejectedChange.id, OVERSIZED_EDITS)).rejects.toThrow(
    "byteCount",
  );
});

describe("signOut", () => {
  it("erases every key of the member and no other after a manual sign-out", async () => {
    const { engine, services } = await startOffline();
    services.storage.values.set(`${MEMBER_ID}/holidays`, "[]").set("other/queue", "[]");

    await engine.signOut("manual");

    expect([...services.storage.values.keys()]).toEqual(["other/queue"]);
  });

  it("signs out even if the storage cannot be erased", async () => {
    const { engine, services, onSignOut } = await startOffline();
    jest.spyOn(services.storage, "removeItem").mockRejectedValue(new Error("disk error"));

    await engine.signOut("manual");

    expect(onSignOut.mock.calls).toEqual([["manual"]]);
  });

  it("stores nothing from a pull that arrives afterwards", async () => {
    const { engine, services, startHeldRequest } = await startEngineWithFakes({ isOnline: false });
    const answerRequest = await startHeldRequest();
    await engine.signOut("manual");

    await answerRequest(Response.json(EMPTY_SYNC_PAGE));

    expect(services.storage.values.size).toBe(0);
  });
});

it.each([
  ["an acknowledgement", queue, Response.json({})],
  ["a 401", queue, buildUnauthenticatedResponse()],
  ["a pull", [], Response.json(EMPTY_SYNC_PAGE)],
])(
  "ignores %s that arrives after a new sign-in has stopped it",
  async (_, storedQueue, response) => {
    const { services, startHeldRequest, stopSyncing, onSignOut } = await startEngineWithFakes({
      queue: storedQueue,
      isOnline: false,
    });
    const answerRequest = await startHeldRequest();
    stopSyncing();
    const storedValues = new Map(services.storage.values);

    await answerRequest(response);

    expect(services.storage.values).toEqual(storedValues);
    expect(onSignOut).not.toHaveBeenCalled();
  },
);

it("opens no socket when it resumes offline", async () => {
  const { engine, services } = await startOffline();

  await engine.resumeSyncing();

  expect(services.server.openSocket).not.toHaveBeenCalled();
});
