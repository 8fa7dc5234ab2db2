import type { ReactNode } from "react";

export function CancelBookingSheet(): ReactNode {
  return null;
}
