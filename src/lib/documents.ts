import { type ApiClient, readBody } from "./api/apiClient";
import type { Booking, Language } from "./api/types";
import type { Queue } from "./sync/queue";
import type { Tables } from "./sync/tables";

/** Equals the `@page` margin of the server's contract and receipt templates. */
export const DOCUMENT_MARGIN_POINTS = 48;

export type DocumentRequest =
  { kind: "contract"; booking: Booking } | { kind: "receipt"; booking: Booking; paymentId: string };

export async function fetchDocumentHtml(
  apiClient: ApiClient,
  request: DocumentRequest,
  language: Language,
): Promise<string> {
  const query = { language };
  const response =
    request.kind === "contract"
      ? apiClient.GET("/bookings/{id}/contract", {
          params: { path: { id: request.booking.id }, query },
        })
      : apiClient.GET("/payments/{id}/receipt", {
          params: { path: { id: request.paymentId }, query },
        });
  return (await readBody(response)).html;
}

/** Whether the screen shows details of `booking` that the server would leave out of a document. */
export function hasUnsentChanges(queue: Queue, tables: Tables, booking: Booking): boolean {
  const printedIds = [booking.id, booking.clientId, booking.hallId, booking.packageId];
  return queue.some(
    ({ status, recordId }) =>
      status === "pending" &&
      (printedIds.includes(recordId) || tables.payments.get(recordId)?.bookingId === booking.id),
  );
}
