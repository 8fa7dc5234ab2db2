import { i18n } from "@/i18n";
import type { Change } from "@/lib/sync/changes";
import {
  buildBooking,
  buildHallClosure,
  buildPackage,
  buildPayment,
  buildPendingChange,
  buildTables,
  buildWaitlistEntry,
  CLIENT_ID,
  HALL_ID,
  MEMBER_ID,
  PACKAGE_ID,
} from "@test/records";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildClientCreate,
  buildMoneyUpdate,
  buildPaymentCreate,
  buildPaymentVoid,
  buildRejectedChange,
} from "@test/sync/changes";

import { describeChange } from "./describeChange";

const BOOKING = "İlknur Işık / 20 Jun 2027 · Evening · Kristal";
const closure = buildHallClosure({ hallId: null });
const entry = buildWaitlistEntry();
const payment = buildPayment();
const serverTables = buildTables({
  bookings: [buildBooking()],
  packages: [buildPackage()],
  hallClosures: [closure],
  waitlistEntries: [entry],
  payments: [payment],
});

beforeAll(() => i18n.changeLanguage("en"));

it.each<[string, Change]>([
  [
    `New option / ${BOOKING} / Wedding · 400 guests`,
    buildBookingCreate({ status: "option" }, "new"),
  ],
  [
    `Option confirmed / ${BOOKING}`,
    buildBookingUpdate({ previousStatus: "option", status: "booked" }),
  ],
  [
    `Option extended / ${BOOKING} / Held until: 12 June, 23:59`,
    buildBookingUpdate({ previousStatus: "option", optionExpiresAt: "2027-06-12T20:59:00Z" }),
  ],
  [
    `Booking cancelled / ${BOOKING} / Reason: Postponed`,
    buildBookingUpdate({ status: "cancelled", cancellationReason: "Postponed" }),
  ],
  [
    `Booking reinstated / ${BOOKING}`,
    buildBookingUpdate({ previousStatus: "cancelled", status: "booked" }),
  ],
  [
    "Booking moved / İlknur Işık / 3 Jul 2027 · Daytime · Kristal",
    buildBookingUpdate({ hallId: HALL_ID, date: "2027-07-03", session: "day" }),
  ],
  [
    `Booking edited / ${BOOKING} / Package: None / Guests: 1,200`,
    buildBookingUpdate({ packageId: null, guestCount: 1_200 }),
  ],
  ["Booking price / İlknur Işık / Total: ₺100,000", buildMoneyUpdate()],
  ["Refund decision / İlknur Işık", buildMoneyUpdate({ isRefundDecided: true })],
  ["Deposit / İlknur Işık / ₺30,000 · Cash", buildPaymentCreate()],
  [
    "Payment voided / İlknur Işık / ₺30,000 · Cash / Reason: Mistyped",
    buildPaymentVoid(payment.id),
  ],
  ["New client / Çağrı Şen / Phone: 0542 000 11 22", buildClientCreate("new", "Çağrı Şen")],
  [
    "Client edited / İlknur Işık / Notes: Calls late",
    { entity: "clients", op: "update", recordId: CLIENT_ID, payload: { notes: "Calls late" } },
  ],
  [
    "Hall archived / Kristal",
    { entity: "halls", op: "update", recordId: HALL_ID, payload: { archived: true } },
  ],
  [
    "Hall reopened / All halls / 14 Jun 2027 – 16 Jun 2027 / Repairs",
    { entity: "hallClosures", op: "delete", recordId: closure.id, payload: null },
  ],
  [
    `Removed from the waitlist / ${BOOKING}`,
    { entity: "waitlistEntries", op: "delete", recordId: entry.id, payload: null },
  ],
  [
    "Package price / Altın Menü / Per guest: ₺950",
    {
      entity: "packagePrices",
      op: "update",
      recordId: PACKAGE_ID,
      payload: { pricePerGuest: 950_00 },
    },
  ],
  [
    "Reminder times changed / Days before an event: 3",
    {
      entity: "reminderSettings",
      op: "update",
      recordId: MEMBER_ID,
      payload: { eventLeadDays: 3 },
    },
  ],
])("describes “%s”", (expectedText, change) => {
  const queue = [buildPendingChange(change)];

  const { title, subject, details } = describeChange(change, { serverTables, queue });

  expect([title, subject, ...details].filter(Boolean).join(" / ")).toBe(expectedText);
});

it("names a client who exists only in a rejected change", () => {
  const booking = buildPendingChange(buildBookingCreate({ clientId: "client" }, "booking"));
  const queue = [buildRejectedChange(buildClientCreate("client", "Çağrı Şen")), booking];

  expect(describeChange(booking, { serverTables, queue }).subject).toBe("Çağrı Şen");
});
