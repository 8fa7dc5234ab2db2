import type { ReactNode } from "react";

export function TrialCard(): ReactNode {
  return null;
}
