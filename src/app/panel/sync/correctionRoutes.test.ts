import type { ErrorCode } from "@/lib/api/types";
import type { Change } from "@/lib/sync/changes";
import { BOOKING_ID, HALL_ID, PACKAGE_ID } from "@test/records";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildClientCreate,
  buildMoneyUpdate,
  buildPaymentCreate,
  buildPaymentVoid,
  buildRejectedChange,
} from "@test/sync/changes";

import { findCorrectionRoute } from "./correctionRoutes";

const PERMISSIONS = {
  isOwner: true,
  isReadOnly: false,
  canManageBusiness: true,
  canCreateBooking: true,
  canEditBooking: true,
  canCancelBooking: true,
  canEditClients: true,
  canManagePackages: true,
};

it.each<[string, object, Change]>([
  ["BookingForm", {}, buildBookingCreate()],
  ["BookingForm", { bookingId: BOOKING_ID }, buildBookingUpdate({ guestCount: 900 })],
  ["ClientForm", {}, buildClientCreate()],
  ["BookingPrice", { bookingId: BOOKING_ID }, buildMoneyUpdate()],
  [
    "PaymentForm",
    { bookingId: BOOKING_ID, isRefund: true },
    buildPaymentCreate({ kind: "refund" }),
  ],
  [
    "HallForm",
    { hallId: HALL_ID },
    { entity: "halls", op: "update", recordId: HALL_ID, payload: { capacity: 1 } },
  ],
  [
    "PackageEditor",
    { packageId: PACKAGE_ID },
    { entity: "packages", op: "update", recordId: PACKAGE_ID, payload: { items: [] } },
  ],
])("opens %s with %o", (name, params, change) => {
  const rejectedChange = buildRejectedChange(change, { status: 422, code: "validation_failed" });

  const route = findCorrectionRoute(rejectedChange, PERMISSIONS);

  expect(route).toEqual({ name, params: { ...params, rejectedChangeId: rejectedChange.id } });
});

it.each<[string, ErrorCode, Change]>([
  ["a booking", "forbidden", buildBookingCreate()],
  ["an edit", "not_found", buildBookingUpdate({ guestCount: 1 })],
  ["a cancellation", "validation_failed", buildBookingUpdate({ status: "cancelled" })],
  ["a voided payment", "refund_exceeds_paid", buildPaymentVoid("payment")],
  [
    "an archived hall",
    "hall_in_use",
    { entity: "halls", op: "update", recordId: HALL_ID, payload: { archived: true } },
  ],
])("has no form for %s rejected with %s", (_, code, change) => {
  expect(
    findCorrectionRoute(buildRejectedChange(change, { status: 400, code }), PERMISSIONS),
  ).toBeNull();
});

it("has no form for a member who has lost the permission", () => {
  const permissions = { ...PERMISSIONS, canCreateBooking: false };

  expect(findCorrectionRoute(buildRejectedChange(buildBookingCreate()), permissions)).toBeNull();
});
