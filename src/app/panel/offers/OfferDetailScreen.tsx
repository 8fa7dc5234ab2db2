import type { ReactNode } from "react";

export function OfferDetailScreen(): ReactNode {
  return null;
}
