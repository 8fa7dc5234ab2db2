/** The random steps of a schedule. Few slots and bookings make devices collide often. */

import fc from "fast-check";

import type { RequestOutcome } from "./TestDevice";

const DEVICE_COUNT = 3;
const SLOT_COUNT = 6;

export type EditAction =
  | { type: "book"; slotIndex: number; isOption: boolean; hasDeposit: boolean }
  | { type: "move"; slotIndex: number; bookingIndex: number }
  | { type: "editNotes" | "activate" | "cancel" | "setTotal" | "pay"; bookingIndex: number };

export type ResolutionAction =
  { type: "retry" | "discard" } | { type: "correct"; slotIndex: number };

type DeviceAction =
  | { type: "disconnect" | "reconnect" | "restart" }
  | { type: "scheduleKill"; writeCount: number }
  | { type: "failRequests"; outcomes: RequestOutcome[] };

export interface Step {
  deviceIndex: number;
  action: EditAction | ResolutionAction | DeviceAction;
  /** Whether the next step starts while this device is still syncing. */
  isConcurrent: boolean;
}

const slotIndex = fc.nat(SLOT_COUNT - 1);
const bookingIndex = fc.nat(1);
const outcome = fc.constantFrom("delivered", "lostRequest", "lostResponse", "lostResponse");

const bookAction = fc.record({
  type: fc.constant("book"),
  slotIndex,
  isOption: fc.boolean(),
  hasDeposit: fc.boolean(),
});
const updateAction = fc.record({
  type: fc.constantFrom("editNotes", "editNotes", "activate", "cancel", "setTotal", "pay", "pay"),
  bookingIndex,
});
const failureAction = fc.record({
  type: fc.constant("failRequests"),
  outcomes: fc.array(outcome, { minLength: 1, maxLength: 14, size: "max" }),
});

const action = fc.oneof(
  { weight: 4, arbitrary: bookAction },
  { weight: 8, arbitrary: updateAction },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("move"), slotIndex, bookingIndex }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("correct"), slotIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom("retry", "discard") }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("disconnect") }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom("reconnect", "restart") }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("scheduleKill"), writeCount: fc.nat(8) }) },
  { weight: 3, arbitrary: failureAction },
);

const step: fc.Arbitrary<Step> = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action,
  isConcurrent: fc.constantFrom(false, false, true),
});

export const schedule = fc.noBias(fc.array(step, { minLength: 1, maxLength: 40, size: "max" }));
