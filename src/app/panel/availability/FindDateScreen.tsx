import type { ReactNode } from "react";

export function FindDateScreen(): ReactNode {
  return null;
}
