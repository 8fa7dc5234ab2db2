import { createApiClient } from "@/lib/api/apiClient";
import { buildBooking, buildClient } from "@test/records";

import { pullChanges } from "./pullChanges";

const FIRST_PAGE = {
  cursor: "2",
  hasMore: true,
  progress: 0.4,
  changes: { bookings: [buildBooking()] },
};
const LAST_PAGE = {
  cursor: "3",
  hasMore: false,
  progress: 1,
  changes: { clients: [buildClient()] },
};

function createPagedApiClient(pagesByCursor: Record<string, object>) {
  function fetchPage(request: Request) {
    const cursor = new URL(request.url).searchParams.get("cursor") ?? "";
    return Promise.resolve(Response.json(pagesByCursor[cursor]));
  }
  return createApiClient({ baseUrl: "https://telli.example", fetch: fetchPage });
}

it("collects the records of every page", async () => {
  const apiClient = createPagedApiClient({ 1: FIRST_PAGE, 2: LAST_PAGE });

  const { updates, ...pull } = await pullChanges(apiClient, "1", jest.fn());

  expect(pull).toMatchObject({ cursor: "3", isFullSync: false });
  expect([updates.bookings.size, updates.clients.size]).toEqual([1, 1]);
});

it("reports the progress between pages", async () => {
  const onProgress = jest.fn();

  await pullChanges(createPagedApiClient({ "": FIRST_PAGE, 2: LAST_PAGE }), null, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.4]]);
});

it("drops the earlier pages when the server resets the cursor", async () => {
  const apiClient = createPagedApiClient({ 1: FIRST_PAGE, 2: { ...LAST_PAGE, isReset: true } });

  const { updates, isFullSync } = await pullChanges(apiClient, "1", jest.fn());

  expect(isFullSync).toBe(true);
  expect(updates.bookings.size).toBe(0);
});
