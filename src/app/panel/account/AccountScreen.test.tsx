import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildPendingChange, HALL_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { AccountScreen } from "./AccountScreen";

it("saves a new name", async () => {
  const { services } = await renderScreen(AccountScreen, { responses: { "PATCH /me": {} } });
  await fillField("Full name", " Ayşe Kaya ");

  await pressButton("Save");

  expect(listRequestBodies(services.server, "PATCH /me")).toEqual([{ name: "Ayşe Kaya" }]);
});

it("keeps the typed name without a connection", async () => {
  await renderScreen(AccountScreen, { isOnline: false });
  await fillField("Full name", "Ayşe Kaya");

  await pressButton("Save");

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Ayşe Kaya");
});

describe("sign-out", () => {
  const queue = [
    buildPendingChange({
      entity: "halls",
      op: "update",
      recordId: HALL_ID,
      payload: { capacity: 9 },
    }),
  ];

  it("does not wait for the server's response", async () => {
    const { services, onSignOut } = await renderScreen(AccountScreen);
    await pressButton("Sign out");

    await pressButton("Sign out");

    expect(onSignOut).toHaveBeenCalledWith("manual");
    expect(listRequestBodies(services.server, "POST /auth/sign-out")).toHaveLength(1);
  });

  it("warns with the count of unsent changes", async () => {
    await renderScreen(AccountScreen, { queue });

    await pressButton("Sign out");

    expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
  });

  it("can be cancelled", async () => {
    const { onSignOut } = await renderScreen(AccountScreen, { queue });
    await pressButton("Sign out");

    await pressButton("Cancel");

    expect(onSignOut).not.toHaveBeenCalled();
  });
});
