import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { renderScreen } from "@test/renderScreen";

import { DevicesScreen } from "./DevicesScreen";

const lastUsedAt = "2027-06-07T15:30:00Z";
const responses = {
  "GET /me/auth-sessions": {
    items: [
      { id: "current", deviceName: "iPhone 16", isCurrent: true, lastUsedAt },
      { id: "other", deviceName: "Galaxy A55", isCurrent: false, lastUsedAt },
    ],
  },
};

it("shows when another device was last used", async () => {
  await renderScreen(DevicesScreen, { responses });

  expect(await screen.findByText("Last used 7 Jun, 18:30")).toBeOnTheScreen();
});

it("offers no sign-out for the current device", async () => {
  await renderScreen(DevicesScreen, { responses });

  expect(await screen.findByText("This phone")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Sign out: iPhone 16" })).toBeNull();
});

it("signs out another device", async () => {
  const { services } = await renderScreen(DevicesScreen, { responses });
  await screen.findByText("Galaxy A55");
  await pressButton("Sign out: Galaxy A55");

  await pressButton("Sign out device");

  expect(listRequestBodies(services.server, "DELETE /me/auth-sessions/other")).toHaveLength(1);
});

it("says that it needs a connection", async () => {
  await renderScreen(DevicesScreen, { isOnline: false });

  expect(await screen.findByRole("heading", { name: "No connection" })).toBeOnTheScreen();
});
