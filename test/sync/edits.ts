/**
 * Turns a schedule's edits into changes. Each change carries a unique marker, a text or an amount,
 * so the server's history shows how many times it was applied.
 */

import { randomUUID } from "node:crypto";

import type { Booking } from "@/lib/api/types";
import type { Slot } from "@/lib/availability/slots";
import { addDays } from "@/lib/dates";
import type { Change } from "@/lib/sync/changes";

import {
  buildBookingUpdate,
  buildClientCreate,
  buildMoneyUpdate,
  buildPaymentCreate,
} from "./changes";
import type { EditAction } from "./steps";
import { EVENT_DATE, type TestBusiness } from "./testBusiness";

const MARKER_FIELDS = ["notes", "cancellationReason", "totalAmount", "amount"];

let markerCount = 0;

export const createTextMarker = () => `marker ${++markerCount}`;
// A total covers two payments, so the third one is an overpayment.
const createTotalMarker = () => 1_000_000_00 + ++markerCount;
const createAmountMarker = () => 400_000_00 + ++markerCount;

/** Reads the markers of a change's payload or of a history entry's new values. */
export function listMarkers(fields: object | null): string[] {
  return Object.entries(fields ?? {})
    .filter(([name, value]) => MARKER_FIELDS.includes(name) && value !== "")
    .map(([, value]) => String(value));
}

export function getSlot({ hallId }: TestBusiness, slotIndex: number): Slot {
  const date = addDays(EVENT_DATE, Math.floor(slotIndex / 2));
  return { hallId, date, session: slotIndex % 2 === 0 ? "evening" : "day" };
}

/** Builds what one booking form saves: a new client, the booking, its total and its deposit. */
export function buildBookingChanges(
  business: TestBusiness,
  { slotIndex, isOption, hasDeposit }: Extract<EditAction, { type: "book" }>,
): Change[] {
  const client = buildClientCreate(randomUUID());
  const booking = business.buildBooking({
    ...getSlot(business, slotIndex),
    clientId: client.recordId,
    status: isOption ? "option" : "booked",
    notes: createTextMarker(),
  });
  const moneyChanges = [buildTotal(booking.recordId), buildPayment(booking.recordId)];
  return [client, booking, ...(hasDeposit ? moneyChanges : [])];
}

export function buildEdit(
  business: TestBusiness,
  action: Exclude<EditAction, { type: "book" }>,
  { id, status: previousStatus }: Booking,
): Change {
  const text = createTextMarker();
  switch (action.type) {
    case "editNotes":
      return buildBookingUpdate({ notes: text }, id);
    case "move":
      return buildBookingUpdate({ ...getSlot(business, action.slotIndex), notes: text }, id);
    case "activate":
      return buildBookingUpdate({ previousStatus, status: "booked", notes: text }, id);
    case "cancel":
      return buildBookingUpdate(
        { previousStatus, status: "cancelled", cancellationReason: text },
        id,
      );
    case "setTotal":
      return buildTotal(id);
    case "pay":
      return buildPayment(id);
  }
}

function buildTotal(bookingId: string) {
  return buildMoneyUpdate({ totalAmount: createTotalMarker() }, bookingId);
}

function buildPayment(bookingId: string) {
  return buildPaymentCreate({ bookingId, amount: createAmountMarker() });
}
