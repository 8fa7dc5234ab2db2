import type { ReactNode } from "react";

export function WaitlistFormScreen(): ReactNode {
  return null;
}
