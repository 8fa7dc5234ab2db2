import { usePermissions } from "@/contexts/membership";
import type { Booking } from "@/lib/api/types";
import { hasOpenBalance } from "@/lib/money/summary";

import { useIsCancelled } from "./useIsCancelled";
import { useMoneySummary } from "./useMoneySummary";

export function useCanAddPayment(booking: Booking): boolean {
  const { canManageBusiness } = usePermissions();
  const isCancelled = useIsCancelled(booking);
  const summary = useMoneySummary(booking.id);
  return canManageBusiness && !isCancelled && hasOpenBalance(summary);
}
