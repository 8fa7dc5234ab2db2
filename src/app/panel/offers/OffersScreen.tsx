import type { ReactNode } from "react";

export function OffersScreen(): ReactNode {
  return null;
}
