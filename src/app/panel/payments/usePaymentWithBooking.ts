import { useTable } from "@/contexts/store";
import type { Booking, Payment } from "@/lib/api/types";

export interface PaymentWithBooking {
  payment: Payment;
  booking: Booking;
}

/** Returns null once the payment or its booking has been rejected or discarded. */
export function usePaymentWithBooking(paymentId: string): PaymentWithBooking | null {
  const payment = useTable("payments").get(paymentId);
  const bookings = useTable("bookings");
  const booking = payment && bookings.get(payment.bookingId);
  return payment && booking ? { payment, booking } : null;
}
