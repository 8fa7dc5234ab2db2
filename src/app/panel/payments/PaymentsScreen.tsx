import type { ReactNode } from "react";

export function PaymentsScreen(): ReactNode {
  return null;
}
