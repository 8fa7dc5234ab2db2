import type { ReactNode } from "react";

export function ClosuresScreen(): ReactNode {
  return null;
}
