import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Change, DeliveryState } from "@/lib/sync/changes";
import { createPendingChange } from "@/lib/sync/queue";
import { getQueueKey } from "@/lib/sync/queueStorage";
import type { SyncCondition } from "@/lib/sync/summary";

import { getButton, t } from "./app";
import type { Login } from "./devServer";
import { API_URL } from "./environment";

export function getSyncBanner(
  page: Page,
  condition: Exclude<SyncCondition, "synced">,
  count: number,
) {
  return getButton(page, t(`sync.condition.${condition}`, { count }));
}

export async function blockServer(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws\/revisions$/, (socket) => socket.close());
}

/** Lets the server handle the next request for `path`, and drops its response. */
export async function dropNextResponse(page: Page, path: string) {
  await page.route(
    `${API_URL}${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** From the app's next start. Unlike `setOffline`, it lets the browser load the app's own files. */
export async function enableAirplaneMode(page: Page) {
  await blockServer(page);
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
}

/** Restarts the app as if the member had saved `changes` before closing it. */
export async function restartWithQueue(
  page: Page,
  { memberId }: Login,
  changes: (Change & Partial<DeliveryState>)[],
) {
  const queue = changes.map((change) => ({
    ...createPendingChange(change, randomUUID(), Date.now()),
    ...change,
  }));
  const item = {
    key: getQueueKey(memberId),
    value: JSON.stringify({ version: 1, changes: queue }),
  };
  // A running app would overwrite the queue, so it is stored from another page of the same origin.
  await page.goto("/metadata.json");
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
  await page.goto("/");
}
