import type { ServerConnection, Socket, Unsubscribe } from "@/services/types";

import { calculateRetryDelayMs } from "./backoff";

/**
 * Keeps a socket open and calls `onChange` when the business may have changed. A socket that closes
 * counts too: if its auth session was revoked, the pull that follows gets the 401.
 */
export function subscribeToRevisions(
  server: ServerConnection,
  token: string,
  onChange: () => void,
): Unsubscribe {
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  function openSocket(): void {
    socket = server.openSocket("/ws/revisions", {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: () => {
        failureCount = 0;
        onChange();
      },
      onClose: () => {
        if (!isSubscribed) return;
        if (failureCount === 0) onChange();
        failureCount += 1;
        reconnectTimer = setTimeout(openSocket, calculateRetryDelayMs(failureCount));
      },
    });
  }

  openSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
