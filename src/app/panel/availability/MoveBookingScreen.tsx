import type { ReactNode } from "react";

export function MoveBookingScreen(): ReactNode {
  return null;
}
