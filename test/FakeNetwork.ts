import type { NetworkMonitor } from "@/services/types";

export class FakeNetwork implements NetworkMonitor {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(public isOnline = true) {}

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
