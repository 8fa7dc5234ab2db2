import type { ReactNode } from "react";

export function PaymentFormSheet(): ReactNode {
  return null;
}
