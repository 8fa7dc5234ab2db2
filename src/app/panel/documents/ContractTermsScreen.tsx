import type { ReactNode } from "react";

export function ContractTermsScreen(): ReactNode {
  return null;
}
