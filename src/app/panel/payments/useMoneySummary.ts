import { useTable } from "@/contexts/store";
import { getMoneySummary, type MoneySummary } from "@/lib/money/summary";

export function useMoneySummary(bookingId: string): MoneySummary {
  const bookingMoney = useTable("bookingMoney");
  const payments = useTable("payments");
  return getMoneySummary({ bookingMoney, payments }, bookingId);
}
