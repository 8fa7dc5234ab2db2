import type { ReactNode } from "react";

export function ClientDetailScreen(): ReactNode {
  return null;
}
