/** Builders of changes. With their defaults they concern the booking of `buildBooking`. */

import { randomUUID } from "node:crypto";

import type { RequestFailure } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import type { Change, PendingChange } from "@/lib/sync/changes";
import { BOOKING_ID, buildPendingChange, CLIENT_ID, HALL_ID } from "@test/records";

const SLOT_CONFLICT: RequestFailure = { status: 409, code: "slot_conflict" };
const UNREACHABLE: RequestFailure = { status: null, code: "unreachable" };

export function buildClientCreate(recordId: string = CLIENT_ID, name = "İlknur Işık"): Change {
  return { entity: "clients", op: "create", recordId, payload: { name, phone: "+905420001122" } };
}

export function buildBookingCreate(
  fields: Partial<Schemas["BookingCreate"]> = {},
  recordId: string = BOOKING_ID,
): Change {
  const payload: Schemas["BookingCreate"] = {
    hallId: HALL_ID,
    clientId: CLIENT_ID,
    date: "2027-06-20",
    session: "evening",
    eventType: "wedding",
    guestCount: 400,
    status: "booked",
    ...fields,
  };
  return { entity: "bookings", op: "create", recordId, payload };
}

export function buildBookingUpdate(
  payload: Schemas["BookingUpdate"],
  recordId: string = BOOKING_ID,
): Change {
  return { entity: "bookings", op: "update", recordId, payload };
}

export function buildMoneyUpdate(
  payload: Schemas["BookingMoneyUpdate"] = { totalAmount: 100_000_00 },
  recordId: string = BOOKING_ID,
): Change {
  return { entity: "bookingMoney", op: "update", recordId, payload };
}

export function buildPaymentCreate(fields: Partial<Schemas["PaymentCreate"]> = {}): Change {
  const payload: Schemas["PaymentCreate"] = {
    bookingId: BOOKING_ID,
    amount: 30_000_00,
    paidAt: "2025-01-06",
    kind: "deposit",
    method: "cash",
    ...fields,
  };
  return { entity: "payments", op: "create", recordId: randomUUID(), payload };
}

export function buildPaymentVoid(recordId: string): Change {
  return { entity: "payments", op: "update", recordId, payload: { reason: "Mistyped" } };
}

export function buildReadReceipt(): Change {
  return {
    entity: "notifications",
    op: "update",
    recordId: randomUUID(),
    payload: { isRead: true },
  };
}

export function buildRejectedChange(change: Change, lastError = SLOT_CONFLICT): PendingChange {
  return buildPendingChange(change, { status: "rejected", attempts: 1, lastError });
}

export function buildFlaggedChange(change: Change): PendingChange {
  return buildPendingChange(change, { attempts: 5, lastError: UNREACHABLE });
}
