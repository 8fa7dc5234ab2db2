import type { ReactNode } from "react";

export function PaymentDetailSheet(): ReactNode {
  return null;
}
