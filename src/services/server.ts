import type { ServerConnection } from "./types";

export function createServerConnection(apiUrl: string): ServerConnection {
  const baseUrl = apiUrl.replace(/\/+$/, "");
  const socketBaseUrl = baseUrl.replace(/^http/, "ws");

  return {
    baseUrl,
    fetch: (request, init) => fetch(request, init),
    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(socketBaseUrl + path);
      socket.onopen = () => onOpen();
      socket.onmessage = (event) => onMessage(String(event.data));
      // A `close` event follows every `error` event, so errors need no listener.
      socket.onclose = () => onClose();
      return { send: (text) => socket.send(text), close: () => socket.close() };
    },
  };
}
