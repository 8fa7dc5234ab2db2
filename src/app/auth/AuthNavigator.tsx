import type { ReactNode } from "react";

export function AuthNavigator(): ReactNode {
  return null;
}
