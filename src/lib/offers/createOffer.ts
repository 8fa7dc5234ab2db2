import { readBody } from "@/lib/api/apiClient";
import type { Offer, Schemas } from "@/lib/api/types";
import type { SyncEngine } from "@/lib/sync/SyncEngine";
import type { Change } from "@/lib/sync/changes";
import { listUnsentChanges } from "@/lib/sync/queue";

export type OfferRequest = Required<Schemas["OfferCreate"]>;

/** The server lacks a queued change that the offer depends on. */
export class UnsyncedChangeError extends Error {
  constructor({ entity, recordId }: Change) {
    super(`the queue holds an unsent change of entity=${entity} recordId=${recordId}`);
  }
}

/** Sends the queue first, because the server takes the snapshot. Repeating `body` creates nothing. */
export async function createOffer(syncEngine: SyncEngine, body: OfferRequest): Promise<Offer> {
  const { apiClient, syncLoop } = syncEngine;
  if (findUnsentDependency(syncEngine, body)) await syncLoop.requestSync();
  const unsentChange = findUnsentDependency(syncEngine, body);
  if (unsentChange) throw new UnsyncedChangeError(unsentChange);

  const { id } = body;
  const header = { "Idempotency-Key": id };
  const { data: newOffer } = await apiClient.POST("/offers", { params: { header }, body });
  void syncLoop.requestSync();
  // The response to a repeated Idempotency-Key has no body.
  return newOffer ?? readBody(apiClient.GET("/offers/{id}", { params: { path: { id } } }));
}

function findUnsentDependency({ localStore }: SyncEngine, body: OfferRequest): Change | undefined {
  return listUnsentChanges(localStore.state.getState().queue).find((change) =>
    isOfferDependency(change, body),
  );
}

function isOfferDependency({ entity, op, recordId }: Change, body: OfferRequest): boolean {
  if (entity === "packages") return body.packageIds.includes(recordId);
  if (entity === "packagePrices") return body.showPrices && body.packageIds.includes(recordId);
  return op === "create" && (recordId === body.clientId || recordId === body.bookingId);
}
