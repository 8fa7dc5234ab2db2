import { act, screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { pressButton } from "@test/interactions";
import { buildBusiness, buildPendingChange } from "@test/records";
import { renderScreen } from "@test/renderScreen";
import {
  buildBookingCreate,
  buildFlaggedChange,
  buildMoneyUpdate,
  buildReadReceipt,
  buildRejectedChange,
} from "@test/sync/changes";
import { EMPTY_SYNC_PAGE } from "@test/sync/startEngineWithFakes";

import { SyncBanner } from "./SyncBanner";

const booking = buildBookingCreate();
const total = buildPendingChange(buildMoneyUpdate());
const queue = [buildPendingChange(booking), total];

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

it.each([
  ["Offline · showing what’s on this phone", { isOnline: false }],
  ["Offline · 2 changes waiting", { isOnline: false, queue }],
  ["1 change needs your attention", { queue: [buildRejectedChange(booking), total] }],
  ["1 change couldn’t be sent yet", { queue: [buildFlaggedChange(booking), total] }],
  [
    "2 changes are waiting for activation",
    { queue, records: { businesses: [buildBusiness({ status: "expired" })] } },
  ],
])("reads “%s” at once", async (name, options) => {
  await renderScreen(SyncBanner, options);

  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

it("does not count a read notification as a change", async () => {
  await renderScreen(SyncBanner, {
    isOnline: false,
    queue: [total, buildPendingChange(buildReadReceipt())],
  });

  expect(screen.getByRole("button", { name: "Offline · 1 change waiting" })).toBeOnTheScreen();
});

it("stays hidden for the time that a normal save takes", async () => {
  await renderScreen(SyncBanner, { queue });

  await advanceTime(1_900);

  expect(screen.queryByRole("button")).toBeNull();
});

it("shows a slow save", async () => {
  await renderScreen(SyncBanner, { queue });

  await advanceTime(2_000);

  expect(screen.getByRole("button", { name: "Sending 2 changes…" })).toBeOnTheScreen();
});

it("goes from offline to sending without disappearing", async () => {
  const { services } = await renderScreen(SyncBanner, { isOnline: false, queue });

  act(() => services.network.setOnline(true));

  expect(screen.getByRole("button", { name: "Sending 2 changes…" })).toBeOnTheScreen();
});

it("says when the server keeps failing", async () => {
  const responses = { "GET /sync": buildErrorResponse(503, "service_unavailable") };
  await renderScreen(SyncBanner, { responses });

  await advanceTime(2_000);

  expect(screen.getByRole("button", { name: /^Can’t reach Telli/ })).toBeOnTheScreen();
});

it("says when a pull cannot be stored", async () => {
  const responses = { "GET /sync": EMPTY_SYNC_PAGE };
  const { services } = await renderScreen(SyncBanner, { isOnline: false, responses });
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));

  act(() => services.network.setOnline(true));
  await advanceTime(0);

  expect(screen.getByRole("button", { name: /storage/ })).toBeOnTheScreen();
});

it("opens the pending changes", async () => {
  const { getOpenedRoute } = await renderScreen(SyncBanner, { isOnline: false, queue });

  await pressButton(/^Offline/);

  expect(getOpenedRoute()).toMatchObject({ name: "PendingChanges" });
});
