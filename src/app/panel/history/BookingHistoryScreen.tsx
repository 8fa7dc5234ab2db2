import type { ReactNode } from "react";

export function BookingHistoryScreen(): ReactNode {
  return null;
}
