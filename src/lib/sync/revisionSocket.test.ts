import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import type { SocketListeners } from "@/services/types";

import { subscribeToRevisions } from "./revisionSocket";

function subscribeWithFakeSocket() {
  jest.useFakeTimers();
  const socket = { send: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn<typeof socket, [string, SocketListeners]>(() => socket);
  const onChange = jest.fn();
  const server = { baseUrl: "", fetch: jest.fn(), openSocket };
  const unsubscribe = subscribeToRevisions(server, "secret", onChange);
  const emitEvent = (name: keyof SocketListeners) => openSocket.mock.lastCall?.[1][name]("{}");
  return { socket, openSocket, onChange, unsubscribe, emitEvent };
}

it("sends the token as its first message", () => {
  const { socket, emitEvent } = subscribeWithFakeSocket();

  emitEvent("onOpen");

  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it.each(["onMessage", "onClose"] as const)("reports a possible change after %s", (name) => {
  const { onChange, emitEvent } = subscribeWithFakeSocket();

  emitEvent(name);

  expect(onChange).toHaveBeenCalledTimes(1);
});

it("waits longer before the second reconnection", () => {
  const { openSocket, emitEvent } = subscribeWithFakeSocket();
  emitEvent("onClose");
  jest.advanceTimersByTime(SECOND_MS);
  emitEvent("onClose");

  jest.advanceTimersByTime(SECOND_MS);
  expect(openSocket).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(SECOND_MS);
  expect(openSocket).toHaveBeenCalledTimes(3);
});

it("returns to the shortest delay after a message", () => {
  const { openSocket, emitEvent } = subscribeWithFakeSocket();
  emitEvent("onClose");
  jest.advanceTimersByTime(SECOND_MS);
  emitEvent("onMessage");

  emitEvent("onClose");
  jest.advanceTimersByTime(SECOND_MS);

  expect(openSocket).toHaveBeenCalledTimes(3);
});

it("closes the socket and does not reconnect after unsubscribing", () => {
  const { socket, openSocket, unsubscribe, emitEvent } = subscribeWithFakeSocket();

  unsubscribe();
  emitEvent("onClose");
  jest.advanceTimersByTime(MINUTE_MS);

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(openSocket).toHaveBeenCalledTimes(1);
});
