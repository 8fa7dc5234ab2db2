import type { NetworkMonitor } from "@/services/types";

export const fakeNetwork: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportState);
    window.addEventListener("offline", reportState);
    reportState();

    return () => {
      window.removeEventListener("online", reportState);
      window.removeEventListener("offline", reportState);
    };
  },
};
