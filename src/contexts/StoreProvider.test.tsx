import { act, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { AppState, Text } from "react-native";

import { CREDENTIALS_KEY } from "@/lib/auth/authStore";
import type { Socket } from "@/services/types";
import { buildErrorResponse, type FakeResponses } from "@test/FakeServer";
import { flushUpdates } from "@test/interactions";
import { MEMBER_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";
import { EMPTY_SYNC_PAGE } from "@test/sync/startEngineWithFakes";

import { StoreProvider } from "./StoreProvider";
import { useToday } from "./clock";
import { useSyncEngine } from "./store";

function TodayText() {
  const { localStore } = useSyncEngine();
  useEffect(() => void localStore.loadState(), [localStore]);
  return <Text>{useToday()}</Text>;
}

async function renderProvider(responses: FakeResponses = {}) {
  const ProviderScreen = () => (
    <StoreProvider memberId={MEMBER_ID} token="token">
      <TodayText />
    </StoreProvider>
  );
  const { services } = await renderScreen(ProviderScreen, { responses });
  await flushUpdates();
  return services;
}

it("replaces the socket when the app returns to the foreground", async () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener").mockClear();
  const { server } = await renderProvider();
  const oldSocket: Socket = server.openSocket.mock.results.at(-1)?.value;
  server.openSocket.mockClear();

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

  expect(oldSocket.close).toHaveBeenCalledTimes(1);
  expect(server.openSocket).toHaveBeenCalledTimes(1);
});

it("clears the credentials and the reminders after a 401", async () => {
  const services = await renderProvider({
    "GET /sync": buildErrorResponse(401, "unauthenticated"),
  });

  expect(services.secureStorage.values.has(CREDENTIALS_KEY)).toBe(false);
  expect(services.notifications.clearAll).toHaveBeenCalledTimes(1);
});

it("takes today's date from the server when the device's clock is wrong", async () => {
  const headers = { Date: "Mon, 05 Jul 2027 10:00:00 GMT" };

  await renderProvider({ "GET /sync": Response.json(EMPTY_SYNC_PAGE, { headers }) });

  expect(screen.getByText("2027-07-05")).toBeOnTheScreen();
});
