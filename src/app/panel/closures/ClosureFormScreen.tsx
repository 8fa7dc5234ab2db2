import type { ReactNode } from "react";

export function ClosureFormScreen(): ReactNode {
  return null;
}
