import type { ReactNode } from "react";

export function BookingsScreen(): ReactNode {
  return null;
}
