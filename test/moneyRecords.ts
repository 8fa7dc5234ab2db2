import type { Booking, BookingMoney, Payment } from "@/lib/api/types";

import { buildBooking, buildBookingMoney, buildPayment } from "./records";

export const PAYMENT_ID = "80000000-0000-4000-8000-000000000000";

export interface PricedRecordOverrides {
  booking?: Partial<Booking>;
  money?: Partial<BookingMoney>;
  payments?: readonly Partial<Payment>[];
}

/** Builds one booking, by default with a total of ₺100,000 and a deposit of ₺30,000. */
export function buildPricedRecords({
  booking,
  money,
  payments = [{ id: PAYMENT_ID }],
}: PricedRecordOverrides = {}) {
  return {
    bookings: [buildBooking(booking)],
    bookingMoney: [buildBookingMoney(money)],
    payments: payments.map((fields) => buildPayment(fields)),
  };
}
