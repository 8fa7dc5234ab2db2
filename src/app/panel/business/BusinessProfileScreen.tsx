import type { ReactNode } from "react";

export function BusinessProfileScreen(): ReactNode {
  return null;
}
