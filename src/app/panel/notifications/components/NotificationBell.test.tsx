import { pressButton } from "@test/interactions";
import { buildNotification } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { NotificationBell } from "./NotificationBell";

it.each([
  ["Notifications", []],
  ["Notifications, 2 unread", [buildNotification(), buildNotification()]],
])("opens the list from a button named %s", async (name, notifications) => {
  const { getOpenedRoute } = await renderScreen(NotificationBell, { records: { notifications } });

  await pressButton(name);

  expect(getOpenedRoute()).toMatchObject({ name: "Notifications" });
});
