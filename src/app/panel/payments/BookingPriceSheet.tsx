import type { ReactNode } from "react";

export function BookingPriceSheet(): ReactNode {
  return null;
}
