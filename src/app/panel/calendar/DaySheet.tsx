import type { ReactNode } from "react";

export function DaySheet(): ReactNode {
  return null;
}
