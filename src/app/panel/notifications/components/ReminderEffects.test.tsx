import { act, screen } from "@testing-library/react-native";

import type { SyncEngine } from "@/lib/sync/SyncEngine";
import type { Change } from "@/lib/sync/changes";
import type { NotificationData, PushToken } from "@/services/types";
import { createFakeServices } from "@test/createFakeServices";
import { pressButton } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildBookingMoney,
  buildNotification,
  buildOffer,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { REBUILD_DELAY_MS } from "../useReminderSchedule";

import { ReminderEffects } from "./ReminderEffects";

const RECORDS = { bookings: [buildBooking()] };
const DUE_OPTION = buildBooking({ status: "option", optionExpiresAt: "2027-06-09T20:59:00Z" });
const PUSH_TOKEN = { token: "device-token", platform: "ios" } as const;
const PERMISSION_QUESTION = { name: "Get reminders on this phone?" };

async function waitForRebuild() {
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(REBUILD_DELAY_MS));
}

async function renderEffects(options: Parameters<typeof renderScreen>[1]) {
  const result = await renderScreen(ReminderEffects, options);
  await waitForRebuild();
  return result;
}

async function moveBooking(syncEngine: SyncEngine, date: string) {
  const change: Change = {
    entity: "bookings",
    op: "update",
    recordId: BOOKING_ID,
    payload: { date },
  };
  await act(() => syncEngine.enqueueChanges([change]));
  await waitForRebuild();
}

describe("schedule", () => {
  it("describes each reminder as of the day it fires, without an amount", async () => {
    const bookingMoney = [buildBookingMoney({ nextDueDate: "2027-06-15" })];

    const { services } = await renderEffects({ records: { ...RECORDS, bookingMoney } });

    const body = "İlknur Işık · 20 Jun 2027 · Evening · Kristal";
    expect(services.notifications.replaceScheduled.mock.lastCall?.[0]).toMatchObject([
      { title: "Payment due tomorrow", body, data: { bookingId: BOOKING_ID } },
      { title: "Wedding in 2 days", body, data: { bookingId: BOOKING_ID } },
    ]);
  });

  it("calls a booking of type other an event", async () => {
    const bookings = [buildBooking({ eventType: "other" })];

    const { services } = await renderEffects({ records: { bookings } });

    expect(services.notifications.replaceScheduled.mock.lastCall?.[0]).toMatchObject([
      { title: "Event in 2 days" },
    ]);
  });

  it("moves the reminder of a moved booking", async () => {
    const { services, syncEngine } = await renderEffects({ records: RECORDS });

    await moveBooking(syncEngine, "2027-07-03");

    expect(services.notifications.replaceScheduled.mock.lastCall?.[0]).toMatchObject([
      { triggerAt: new Date("2027-07-01T09:00+03:00") },
    ]);
  });

  it("shows a due reminder only once across restarts", async () => {
    const records = { bookings: [DUE_OPTION] };
    const { services } = await renderEffects({ records });
    screen.unmount();

    await renderEffects({ services, records });

    expect(services.notifications.presentNow.mock.calls).toMatchObject([
      [{ title: "Option expires tomorrow at 23:59" }],
    ]);
  });

  it("shows one summary for many due reminders", async () => {
    const bookings = ["01", "02", "03", "04"].map((id) => buildBooking({ id, date: "2027-06-09" }));

    const { services } = await renderEffects({ records: { bookings: [...bookings, DUE_OPTION] } });

    expect(services.notifications.presentNow.mock.calls).toMatchObject([
      [{ title: "5 reminders", body: "1 option · 4 events" }],
    ]);
  });

  it("shows nothing when a sign-out interrupts a rebuild", async () => {
    const services = createFakeServices();
    services.notifications.replaceScheduled.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, REBUILD_DELAY_MS)),
    );
    await renderEffects({ services, records: { bookings: [DUE_OPTION] } });

    screen.unmount();
    await waitForRebuild();

    expect(services.notifications.replaceScheduled).toHaveBeenCalledTimes(1);
    expect(services.notifications.presentNow).not.toHaveBeenCalled();
  });
});

describe("account", () => {
  it.each([
    [true, [{ body: PUSH_TOKEN }]],
    [false, []],
  ])("sends the push token only if isPushEnabled (%s)", async (isPushEnabled, expectedRequests) => {
    const services = createFakeServices();
    services.notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);

    await renderEffects({ services, credentials: { isPushEnabled } });

    const requests = services.server.requests.filter(({ route }) => route === "PUT /me/push-token");
    expect(requests).toMatchObject(expectedRequests);
  });

  it("sends the app's language when the account has another", async () => {
    const { services } = await renderEffects({ languageCode: "tr" });

    expect(services.server.requests).toContainEqual({
      route: "PATCH /me",
      body: { language: "tr" },
    });
  });
});

describe("a due option and a first push registration that waits for a connection", () => {
  async function reconnectWithToken(pushToken: PushToken | null) {
    const services = createFakeServices({
      isOnline: false,
      responses: { "PUT /me/push-token": {} },
    });
    services.notifications.getPushToken.mockResolvedValue(pushToken);
    const credentials = { isPushEnabled: true };
    await renderEffects({ services, credentials, records: { bookings: [DUE_OPTION] } });
    act(() => services.network.setOnline(true));
    await waitForRebuild();
    return services.notifications;
  }

  it("leaves the reminder to the server when the registration succeeds", async () => {
    const { presentNow } = await reconnectWithToken(PUSH_TOKEN);

    expect(presentNow).not.toHaveBeenCalled();
  });

  it("shows the reminder when the device gets no token", async () => {
    const { presentNow } = await reconnectWithToken(null);

    expect(presentNow).toHaveBeenCalledTimes(1);
  });
});

describe("permission question", () => {
  function renderWithoutPermission(bookings = [DUE_OPTION]) {
    const services = createFakeServices();
    services.notifications.getPermission.mockResolvedValue("undetermined");
    return renderEffects({ services, records: { bookings } });
  }

  it("waits for the business's first booking", async () => {
    await renderWithoutPermission([]);

    expect(screen.queryByRole("heading", PERMISSION_QUESTION)).toBeNull();
  });

  it("is asked for a booking that this phone did not save", async () => {
    await renderWithoutPermission();

    expect(screen.getByRole("heading", PERMISSION_QUESTION)).toBeOnTheScreen();
  });

  it("leads to the due reminder once the user allows notifications", async () => {
    const { services } = await renderWithoutPermission();

    await pressButton("Turn on notifications");
    await waitForRebuild();

    expect(services.notifications.presentNow).toHaveBeenCalledTimes(1);
  });

  it("is not repeated after a restart", async () => {
    const { services } = await renderWithoutPermission();
    await pressButton("Not now");
    screen.unmount();

    await renderEffects({ services, records: RECORDS });

    expect(screen.queryByRole("heading", PERMISSION_QUESTION)).toBeNull();
  });
});

describe("tap", () => {
  const offer = buildOffer();
  const notification = buildNotification({ kind: "offer_chosen", offerId: offer.id });
  const pushData = { notificationId: notification.id, offerId: offer.id, bookingId: BOOKING_ID };

  async function tapNotification(data: NotificationData) {
    const records = { ...RECORDS, offers: [offer], notifications: [notification] };
    const result = await renderEffects({ records, isOnline: false });
    act(() => result.services.notifications.subscribeToTaps.mock.lastCall?.[0](data));
    await waitForRebuild();
    return result;
  }

  it.each([
    ["BookingDetail", { bookingId: BOOKING_ID }],
    ["OfferDetail", pushData],
    ["Notifications", { ...pushData, offerId: "unknown" }],
  ])("opens %s", async (name, data) => {
    const { getOpenedRoute } = await tapNotification(data);

    expect(getOpenedRoute()).toMatchObject({ name });
  });

  it("marks the only unread notification as read", async () => {
    const { getQueue } = await tapNotification(pushData);

    expect(getQueue()).toMatchObject([{ recordId: notification.id, payload: { isRead: true } }]);
  });
});
