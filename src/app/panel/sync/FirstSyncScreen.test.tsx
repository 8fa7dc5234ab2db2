import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { StoreProvider } from "@/contexts/StoreProvider";
import { useLocalState } from "@/contexts/store";
import { CREDENTIALS_KEY } from "@/lib/auth/authStore";
import { buildErrorResponse } from "@test/FakeServer";
import { createFakeServices } from "@test/createFakeServices";
import { flushUpdates, pressButton } from "@test/interactions";
import { buildBusiness, MEMBER_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";
import { EMPTY_SYNC_PAGE } from "@test/sync/startEngineWithFakes";

import { FirstSyncScreen } from "./FirstSyncScreen";

const NEW_MEMBER_ID = "new-member";
const FULL_PAGE = { ...EMPTY_SYNC_PAGE, changes: { businesses: [buildBusiness()] } };

function FirstSyncGate() {
  const hasCache = useLocalState((state) => state.cursor !== null);
  return hasCache ? <Text>Calendar</Text> : <FirstSyncScreen />;
}

/** Gives the screen an engine of its own, because the engine of `renderScreen` is already loaded. */
async function renderStart(services = createFakeServices(), memberId = NEW_MEMBER_ID) {
  const StartScreen = () => (
    <StoreProvider memberId={memberId} token="token">
      <FirstSyncGate />
    </StoreProvider>
  );
  await renderScreen(StartScreen, { services });
  await flushUpdates();
}

it("opens the stored records without a connection", async () => {
  await renderStart(createFakeServices({ isOnline: false }), MEMBER_ID);

  expect(screen.getByText("Calendar")).toBeOnTheScreen();
});

it("shows no text while the stored records are being read", async () => {
  const services = createFakeServices();
  const { values } = services.storage;
  jest
    .spyOn(services.storage, "getItem")
    .mockImplementation((key) =>
      key.startsWith(NEW_MEMBER_ID)
        ? new Promise(jest.fn())
        : Promise.resolve(values.get(key) ?? null),
    );

  await renderStart(services);

  expect(screen.queryByText(/./)).toBeNull();
});

it("shows how much has been downloaded", async () => {
  const services = createFakeServices();
  const firstPage = Response.json({ ...FULL_PAGE, hasMore: true, progress: 0.4 });
  jest
    .spyOn(services.server, "fetch")
    .mockImplementation(({ url }) =>
      url.endsWith("cursor=") ? Promise.resolve(firstPage) : new Promise(jest.fn()),
    );

  await renderStart(services);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
});

it("waits offline and continues when the connection returns", async () => {
  const services = createFakeServices({ isOnline: false, responses: { "GET /sync": FULL_PAGE } });
  await renderStart(services);
  expect(screen.getByRole("heading", { name: "You’re offline" })).toBeOnTheScreen();

  act(() => services.network.setOnline(true));
  await flushUpdates();

  expect(screen.getByText("Calendar")).toBeOnTheScreen();
});

it("retries a failed download", async () => {
  const responses = { "GET /sync": buildErrorResponse(503, "service_unavailable") };
  const services = createFakeServices({ responses });
  await renderStart(services);
  services.server.responses["GET /sync"] = FULL_PAGE;

  await pressButton("Try again");

  expect(screen.getByText("Calendar")).toBeOnTheScreen();
});

it("reports an unreadable queue and leaves it stored", async () => {
  const services = createFakeServices();
  services.storage.values.set(`${NEW_MEMBER_ID}/queue`, "{");

  await renderStart(services);

  expect(screen.getByRole("heading", { name: "Couldn’t open your records" })).toBeOnTheScreen();
  expect(services.storage.values.get(`${NEW_MEMBER_ID}/queue`)).toBe("{");
});

it("signs out after a confirmation", async () => {
  const services = createFakeServices({ isOnline: false });
  await renderStart(services);
  await pressButton("Sign out");

  await pressButton("Sign out");

  expect(services.secureStorage.values.has(CREDENTIALS_KEY)).toBe(false);
});
