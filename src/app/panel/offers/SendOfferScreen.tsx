import type { ReactNode } from "react";

export function SendOfferScreen(): ReactNode {
  return null;
}
