import type { ReactNode } from "react";

export function ShareFreeDaysSheet(): ReactNode {
  return null;
}
