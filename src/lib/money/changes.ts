import type { Schemas } from "@/lib/api/types";
import type { Change } from "@/lib/sync/changes";

/** Returns no change for an empty `payload`. */
export function buildMoneyChanges(
  bookingId: string,
  payload: Schemas["BookingMoneyUpdate"],
): Change[] {
  if (Object.keys(payload).length === 0) return [];
  return [{ entity: "bookingMoney", op: "update", recordId: bookingId, payload }];
}

export function buildPaymentChange(
  paymentId: string,
  payload: Omit<Schemas["PaymentCreate"], "id">,
): Change {
  return { entity: "payments", op: "create", recordId: paymentId, payload };
}
