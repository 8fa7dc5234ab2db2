import type { ReactNode } from "react";

export function VoidPaymentSheet(): ReactNode {
  return null;
}
