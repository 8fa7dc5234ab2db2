import type { ReactNode } from "react";

export function PendingChangesScreen(): ReactNode {
  return null;
}
