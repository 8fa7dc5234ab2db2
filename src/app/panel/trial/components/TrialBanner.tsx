import type { ReactNode } from "react";

export function TrialBanner(): ReactNode {
  return null;
}
