import type { ReactNode } from "react";

export function OverdueBadge(): ReactNode {
  return null;
}
