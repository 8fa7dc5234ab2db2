import type { ReactNode } from "react";

export function BookingFormScreen(): ReactNode {
  return null;
}
